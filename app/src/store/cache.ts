import { z } from 'zod';
import { create } from 'zustand';
import { asFailure, type CallFailure } from '../services/api/failure';
import { readStored, removeStored, store, storedKeys } from '../services/storage';
import { serverNow } from './connection';
import { useSession } from './session';

export interface CacheEntry {
  data?: unknown;
  /** By the server's clock. */
  fetchedAt?: string;
  error?: CallFailure;
}

/** One call with one input. */
export interface Source {
  key: string;
  /** Checks the copy kept on the device. Without a schema, no copy is kept. */
  schema?: z.ZodType;
  fetch(cached: unknown): Promise<unknown>;
}

interface Cache {
  entries: Partial<Record<string, CacheEntry>>;
  /** The sources that the screen in front is showing. */
  watched: Source[];
}

const STORED_PREFIX = 'read:';
const MAX_STORED = 200;
const stamp = z.object({ fetchedAt: z.string() });

export const useCache = create<Cache>(() => ({ entries: {}, watched: [] }));
const inFlight = new Map<string, Promise<void>>();

useSession.subscribe((session, previous) => {
  if (session.token === previous.token) return;
  inFlight.clear();
  useCache.setState({ entries: {} });
});

function entryOf(key: string): CacheEntry {
  return useCache.getState().entries[key] ?? {};
}

function setEntry(key: string, entry: CacheEntry): void {
  useCache.setState(({ entries }) => ({ entries: { ...entries, [key]: entry } }));
}

async function restore({ key, schema }: Source): Promise<void> {
  if (!schema || entryOf(key).fetchedAt) return;
  const { token } = useSession.getState();
  const stored = await readStored(STORED_PREFIX + key, stamp.extend({ data: schema }));
  const entry = entryOf(key);
  const isSuperseded = entry.fetchedAt !== undefined || entry.error?.isRefusal;
  if (stored && !isSuperseded && token === useSession.getState().token) {
    setEntry(key, { ...entry, ...stored });
  }
}

async function fetchEntry({ key, fetch }: Source): Promise<CacheEntry> {
  try {
    return { data: await fetch(entryOf(key).data), fetchedAt: serverNow().toISOString() };
  } catch (thrown) {
    const error = asFailure(thrown);
    // What the server now refuses to show must not live on in the cache.
    return error.isRefusal && error.status !== 429 ? { error } : { ...entryOf(key), error };
  }
}

/** Fetches a source. An older fetch of it that is still under way is then ignored. */
export function reload(source: Source): Promise<void> {
  const { key, schema } = source;
  const loading: Promise<void> = fetchEntry(source).then(async (entry) => {
    if (inFlight.get(key) !== loading) return;
    inFlight.delete(key);
    setEntry(key, entry);
    if (!schema) return;
    // A full disk costs only the offline copy.
    if (!entry.error) await store(STORED_PREFIX + key, entry).catch(() => undefined);
    else if (entry.error.isRefusal) await removeStored([STORED_PREFIX + key]);
  });
  inFlight.set(key, loading);
  return loading;
}

export function load(source: Source): Promise<void> {
  return inFlight.get(source.key) ?? reload(source);
}

/** Shows the stored copy, fetches a fresh one, and keeps it fresh until told to stop. */
export function watch(source: Source): () => void {
  useCache.setState(({ watched }) => ({ watched: [...watched, source] }));
  void restore(source);
  void load(source);
  return () =>
    useCache.setState(({ watched }) => ({ watched: watched.filter((other) => other !== source) }));
}

export async function reloadWatched(): Promise<void> {
  // Whatever is still under way was asked for before the change that brought us here.
  inFlight.clear();
  await Promise.all(useCache.getState().watched.map(load));
}

/** When the stalest thing on the screen was fetched. */
export function oldestFetch({ entries, watched }: Cache): string | undefined {
  return watched.flatMap(({ key }) => entries[key]?.fetchedAt ?? []).sort()[0];
}

export async function dropOldestStored(): Promise<void> {
  const keys = await storedKeys(STORED_PREFIX);
  if (keys.length <= MAX_STORED) return;
  const dated = await Promise.all(
    keys.map(async (key) => ({ key, at: (await readStored(key, stamp))?.fetchedAt ?? '' })),
  );
  dated.sort((a, b) => b.at.localeCompare(a.at));
  await removeStored(dated.slice(MAX_STORED / 2).map(({ key }) => key));
}
