import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ScratchPostgres {
  url: string;
  /** Stops it as a crash would, and starts it again. */
  restart(): void;
  stop(): void;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const output = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

export function postgresProgram(name: string): string {
  try {
    return join(output('pg_config', '--bindir'), name);
  } catch {
    throw new Error('PostgreSQL was not found. Install it, with pg_config on PATH.');
  }
}

/** A throwaway PostgreSQL on loopback, with the default durability. */
export async function startPostgres(): Promise<ScratchPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'wealth-postgres-'));
  // PostgreSQL will not run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: +output('id', '-u', 'nobody'), gid: +output('id', '-g', 'nobody') }
      : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(postgresProgram(program), [...args, '-D', join(folder, 'data')], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c shared_buffers=512MB`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const halt = () => run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart() {
      halt();
      start();
    },
    stop() {
      halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on that server and returns its address. */
export async function createDatabase(serverUrl: string, name: string): Promise<string> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client
    .query(`create database ${client.escapeIdentifier(name)}`)
    .finally(() => client.end());
  return new URL(name, serverUrl).href;
}
