import {
  keepPreviousData,
  QueryCache,
  QueryClient,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CallName, InputOf, ReplyOf } from '@wealth/domain/api';
import type { Refusal } from '@wealth/domain/refusal';
import { useRef, useState } from 'react';
import { toast } from '../kit/Toasts';
import { download, send, type Input } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}

const SESSION_CALL = 'getConsoleUser';

/** A 401 from any call has the session read again, which brings back the sign-in page. */
function noticeEndedSession(error: Refusal, name: unknown): void {
  if (error.status === 401 && name !== SESSION_CALL) {
    void queryClient.invalidateQueries({ queryKey: [SESSION_CALL] });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => noticeEndedSession(error, query.queryKey[0]),
  }),
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

interface ReadOptions<Reply> {
  enabled?: boolean;
  /** Milliseconds between reads, or a function of the last reply that gives them or false. */
  refreshEvery?: number | ((reply: Reply | undefined) => number | false);
  /** Keeps the last reply on screen while a changed input loads. */
  keepPrevious?: boolean;
}

export function useRead<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  { enabled, refreshEvery, keepPrevious }: ReadOptions<ReplyOf<Name>> = {},
): UseQueryResult<ReplyOf<Name>> {
  return useQuery<ReplyOf<Name>>({
    queryKey: [name, input],
    queryFn: () => send(name, input as Input<Name>),
    enabled,
    refetchInterval: ({ state }) =>
      typeof refreshEvery === 'function' ? refreshEvery(state.data) : refreshEvery,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** What a form needs to know of its call. */
export interface WriteState {
  busy: boolean;
  error: Refusal | null;
  /** How much of an upload has been sent, from 0 to 1. */
  progress: number;
}

export interface Write<Name extends CallName> extends WriteState {
  /** For a `Form`, which shows a refusal beside its field. */
  submit: (input: Input<Name>) => void;
  /** For a lone button: a refusal shows as a toast. */
  run: (input: Input<Name>) => void;
  reply: ReplyOf<Name> | undefined;
  reset: () => void;
}

interface WriteOptions<Reply> {
  /** The toast that confirms it. */
  success?: string | ((reply: Reply) => string);
  onDone?: (reply: Reply) => void;
}

function newKey(): string {
  // randomUUID exists only on https and localhost.
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** A call that changes something. Whatever is on screen is read again afterwards. */
export function useWrite<Name extends CallName>(
  name: Name,
  { success, onDone }: WriteOptions<ReplyOf<Name>> = {},
): Write<Name> {
  const [progress, setProgress] = useState(0);
  // Sending the same input again after a lost reply reuses the key, so it happens once.
  const unanswered = useRef<{ input: string; key: string }>(null);

  const mutation = useMutation({
    mutationFn: (input: Input<Name>) => {
      const text = JSON.stringify(input);
      if (unanswered.current?.input !== text) unanswered.current = { input: text, key: newKey() };
      setProgress(0);
      return send(name, input, { idempotencyKey: unanswered.current.key, onProgress: setProgress });
    },
    onSuccess: (reply) => {
      unanswered.current = null;
      if (success) toast(typeof success === 'function' ? success(reply) : success);
      onDone?.(reply);
      void queryClient.invalidateQueries();
    },
    onError: (error) => {
      if (error.status < 500) unanswered.current = null;
      if (error.status === 409) void queryClient.invalidateQueries();
      noticeEndedSession(error, name);
    },
  });

  return {
    submit: mutation.mutate,
    run: (input) => mutation.mutate(input, { onError: ({ message }) => toast(message, 'loss') }),
    busy: mutation.isPending,
    error: mutation.error,
    reply: mutation.data,
    reset: mutation.reset,
    progress,
  };
}

export function useDownload<Name extends CallName>(
  name: Name,
): { run: (input: Input<Name>) => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input<Name>) => download(name, input),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error) => {
      toast(error.message, 'loss');
      noticeEndedSession(error, name);
    },
  });
  return { run: mutate, busy: isPending };
}
