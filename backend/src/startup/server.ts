import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError, type Config } from '../config/config';
import type { Routes } from '../middleware/route';
import type { Ctx } from '../runtime/context';
import type { Feature, Wiring } from '../runtime/feature';
import { createJobRunner, type JobRunner } from '../runtime/jobRunner';
import { clockRoutes } from '../sandbox/clockRoutes';
import { makeDemo } from '../sandbox/demo/makeDemo';
import { FEATURES } from './features';
import { createHttpApp } from './httpApp';
import { openContext, type OpenOptions } from './openContext';

const DRAIN_MS = 10_000;

export interface RunningServer {
  url: string;
  ctx: Ctx;
  runner: JobRunner;
  features: Feature[];
  /** Lets requests and jobs under way finish, then closes the database. */
  stop(): Promise<void>;
}

interface StartOptions extends OpenOptions {
  /** Tells the operator how a long first start is going. */
  report?: (line: string) => void;
}

export async function startServer(
  config: Config,
  { report = console.log, ...options }: StartOptions = {},
): Promise<RunningServer> {
  const { ctx, sandboxClock, close } = await openContext(config, options);
  const wiring: Wiring = { ctx, features: () => features, settle: () => runner.settle() };
  const features = FEATURES.map((makeFeature) => makeFeature(wiring));
  const runner = createJobRunner(
    ctx,
    features.flatMap((feature) => feature.jobs ?? []),
  );
  const routes: Routes = Object.assign(
    {},
    ...features.map((feature) => feature.routes),
    sandboxClock && clockRoutes(sandboxClock, runner),
  );
  const server = createServer(createHttpApp(ctx, routes));
  const featureStops: (() => Promise<void> | void)[] = [];

  async function stop(): Promise<void> {
    const drained = new Promise((resolve) => server.close(resolve));
    const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    for (const stopFeature of featureStops) await stopFeature();
    await drained;
    clearTimeout(cutOff);
    await runner.stop();
    await close();
  }

  try {
    for (const feature of features) await feature.prepare?.(ctx);
    if (sandboxClock) await makeDemo(ctx, { clock: sandboxClock, runner, report });
    await runner.settle().catch((err: unknown) => ctx.log.warn({ err }, 'Not every job could run'));
    for (const feature of features)
      if (feature.start) featureStops.push(await feature.start(ctx, server));
    await once(server.listen(config.PORT, config.HOST), 'listening').catch((error: Error) => {
      throw new OperatorError(
        `Cannot listen on ${config.HOST}:${config.PORT} (${error.message}). Set another PORT or HOST.`,
      );
    });
  } catch (error) {
    await stop();
    throw error;
  }
  runner.start();
  return {
    url: `http://${config.HOST}:${(server.address() as AddressInfo).port}`,
    ctx,
    runner,
    features,
    stop,
  };
}
