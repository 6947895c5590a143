import { join } from 'node:path';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import { lockFolder } from './folderLock';
import type { Schema } from './schema';

const { builtins } = pg.types;
const parseInstant: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

/** Rows come back in the API's own spelling: days, instants and decimals are strings. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

const MAX_PREPARED_STATEMENTS = 2000;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each statement, so that PostgreSQL parses and plans it once per connection. */
function preparing(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: values.length > 0 ? statementName(text) : undefined });
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release };
    },
    end: () => pool.end(),
  };
}

export interface Database {
  db: Kysely<Schema>;
  close(): Promise<void>;
}

function connect(poolConfig: pg.PoolConfig, log: Logger): Kysely<Schema> {
  const pool = new pg.Pool({ ...poolConfig, types });
  // A lost connection fails its own query; without listeners it would also end the process.
  pool.on('error', (err) => log.warn({ err }, 'A database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  if (config.DATABASE_URL) {
    const db = connect(
      { connectionString: config.DATABASE_URL, max: 10, options: '-c jit=off' },
      log,
    );
    return { db, close: () => db.destroy() };
  }
  const unlock = await lockFolder(config.DATA_DIR);
  const { startEmbedded } = await import('./embedded');
  const embedded = await startEmbedded(join(config.DATA_DIR, 'database'));
  const db = connect({ ...embedded.connection, max: 1, idleTimeoutMillis: 0 }, log);
  return {
    db,
    async close() {
      await db.destroy();
      await embedded.stop();
      await unlock();
    },
  };
}
