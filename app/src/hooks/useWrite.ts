import { calls, type CallName } from '@wealth/domain/api';
import type { Call } from '@wealth/domain/api/call';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { request, type Input, type Reply, type RequestOptions } from '../services/api/client';
import { asFailure, CallFailure } from '../services/api/failure';
import { withIdempotencyKey } from '../services/api/idempotency';
import { withSecondFactor } from '../services/api/secondFactor';
import { lacksSecondFactor } from '../services/api/validation';
import { refreshScreen } from '../services/refresh';
import { requireOnline, showToast } from '../services/toast';
import type { Confirmation } from '../store/secondFactor';

type Without<Whole, Key extends string> = Whole extends unknown ? Omit<Whole, Key> : never;

/** The second factor is left out: the confirming sheet adds it. */
export type WriteInput<Name extends CallName> = Without<Input<Name>, 'secondFactor'>;

export interface SendOptions extends Omit<RequestOptions, 'idempotencyKey'> {
  /** For a call that needs a second factor. */
  confirm?: Confirmation;
  /** Return true when the screen shows the failure itself. Otherwise it becomes a toast. */
  onFailure?(failure: CallFailure): boolean;
}

export interface Write<Name extends CallName> {
  /** The reply, or undefined when the call failed or the user backed out. Never throws. */
  send(input: WriteInput<Name>, options?: SendOptions): Promise<Reply<Name> | undefined>;
  isSending: boolean;
  error: CallFailure | undefined;
}

function perform<Name extends CallName>(name: Name, input: object, options: SendOptions) {
  const call: Call = calls[name];
  const send = (more: object): Promise<Reply<Name>> => {
    const whole = { ...input, ...more } as Input<Name>;
    if (!call.idempotencyKey) return request(name, whole, options);
    // A lost order can use up the free trade, so its retry expects another fee but is the same order.
    return withIdempotencyKey([name, { ...input, expectedFee: undefined }], (idempotencyKey) =>
      request(name, whole, { ...options, idempotencyKey }),
    );
  };
  return lacksSecondFactor(name, input)
    ? withSecondFactor(options.confirm, (secondFactor) => send({ secondFactor }))
    : send({});
}

function explain(name: CallName, error: unknown): CallFailure {
  const call: Call = calls[name];
  const failure = asFailure(error);
  return failure.isOffline && call.idempotencyKey
    ? new CallFailure(0, failure.code, t('common.errors.unanswered'))
    : failure;
}

/** Sends a call that changes something, then refreshes what the screen shows. */
export function useWrite<Name extends CallName>(name: Name): Write<Name> {
  const [isSending, setSending] = useState(false);
  const [error, setError] = useState<CallFailure>();
  // A second tap can land before the button has been drawn as busy.
  const isBusy = useRef(false);

  async function send(input: WriteInput<Name>, options: SendOptions = {}) {
    if (isBusy.current || !requireOnline()) return undefined;
    isBusy.current = true;
    setSending(true);
    setError(undefined);
    try {
      return await perform(name, input, options);
    } catch (thrown) {
      const failure = explain(name, thrown);
      setError(failure);
      if (!options.onFailure?.(failure)) showToast(failure.message, 'error');
      return undefined;
    } finally {
      isBusy.current = false;
      setSending(false);
      if (calls[name].method !== 'GET') void refreshScreen();
    }
  }

  return { send, isSending, error };
}
