import { calls, type CallName } from '@wealth/domain/api';
import type { Call } from '@wealth/domain/api/call';
import type { List } from '@wealth/domain/api/fields';
import { useEffect, useMemo, useState } from 'react';
import { request, type Input, type Reply } from '../services/api/client';
import type { CallFailure } from '../services/api/failure';
import { load, reload, useCache, watch, type CacheEntry, type Source } from '../store/cache';
import { useConnection } from '../store/connection';
import { useIsInFront } from './useIsInFront';

export interface Read<Data> {
  /** The cached reply until the fresh one arrives. */
  data: Data | undefined;
  error: CallFailure | undefined;
  fetchedAt: string | undefined;
  /** `data` answers an earlier input. Only with `keepPrevious`. */
  isPrevious: boolean;
  refresh(): Promise<void>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

interface ReadOptions {
  enabled?: boolean;
  pollMs?: number;
  /** Keep showing the last reply while a changed input loads, as for a search or a chart's range. */
  keepPrevious?: boolean;
  /** False keeps the reply off the device. Only GET calls are ever stored. */
  persist?: boolean;
}

type Fetcher = (name: CallName, input: object, cached: unknown) => Promise<unknown>;

const fetchOne: Fetcher = (name, input) => request(name, input as never);

function useSource(name: CallName, input: unknown, fetcher: Fetcher, options: ReadOptions) {
  const { enabled = true, pollMs, keepPrevious = false, persist = true } = options;
  const inputJson = JSON.stringify(input ?? {});
  const source = useMemo((): Source => {
    const { method, reply }: Call = calls[name];
    return {
      key: `${fetcher === fetchOne ? '' : 'pages:'}${name}:${inputJson}`,
      schema: persist && method === 'GET' && reply !== 'file' ? reply : undefined,
      fetch: (cached) => fetcher(name, JSON.parse(inputJson), cached),
    };
  }, [name, inputJson, fetcher, persist]);

  const isActive = useIsInFront() && enabled;
  useEffect(() => (isActive ? watch(source) : undefined), [isActive, source]);
  useEffect(() => {
    if (!isActive || !pollMs) return;
    const timer = setInterval(() => useConnection.getState().isOnline && load(source), pollMs);
    return () => clearInterval(timer);
  }, [isActive, pollMs, source]);

  const entry = useCache((cache) => (enabled ? cache.entries[source.key] : undefined));
  const [previous, setPrevious] = useState<CacheEntry>();
  if (keepPrevious && entry && entry !== previous) setPrevious(entry);
  const shown = entry ?? (enabled ? previous : undefined);

  const read: Read<unknown> = {
    data: shown?.data,
    error: entry?.error,
    fetchedAt: shown?.fetchedAt,
    isPrevious: shown !== entry,
    refresh: () => reload(source),
  };
  return { read, source };
}

/** A call's reply: cached first, then fetched on focus, on reconnecting and after any write. */
export function useRead<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): Read<Reply<Name>> {
  return useSource(name, input, fetchOne, options).read as Read<Reply<Name>>;
}

type ListCallName = {
  [Name in CallName]: Reply<Name> extends List<unknown> ? Name : never;
}[CallName];
type ItemOf<Name extends CallName> = Reply<Name> extends List<infer Item> ? Item : never;

async function fetchPage(name: CallName, input: object, before?: List<unknown>) {
  const cursor = before?.nextCursor ?? undefined;
  const page = (await request(name, { ...input, cursor } as never)) as List<unknown>;
  return { ...page, items: [...(before?.items ?? []), ...page.items] };
}

/** Fetches as far as the user had scrolled, so that a refresh does not shorten the list. */
const fetchShownPages: Fetcher = async (name, input, cached) => {
  const shownCount = (cached as List<unknown> | undefined)?.items.length ?? 0;
  let list = await fetchPage(name, input);
  while (list.nextCursor && list.items.length < shownCount) {
    list = await fetchPage(name, input, list);
  }
  return list;
};

/** `useRead` for a list that comes in pages. Give it to `ListScreen`. */
export function usePagedRead<Name extends ListCallName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): PagedRead<ItemOf<Name>> {
  const { read, source } = useSource(name, input, fetchShownPages, options);
  const list = read.data as List<ItemOf<Name>> | undefined;
  const hasMore = Boolean(list?.nextCursor) && !read.isPrevious;
  return {
    ...read,
    data: list?.items,
    hasMore,
    loadMore() {
      if (hasMore) void load({ ...source, fetch: () => fetchPage(name, input as object, list) });
    },
  };
}
