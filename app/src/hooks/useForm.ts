/* eslint-disable no-redeclare -- The rule mistakes overloads for redeclarations. */
import type { CallName } from '@wealth/domain/api';
import { useState } from 'react';
import type { Reply } from '../services/api/client';
import type { CallFailure } from '../services/api/failure';
import { checkInput, type FieldErrors } from '../services/api/validation';
import { showToast } from '../services/toast';
import { useWrite, type SendOptions, type WriteInput } from './useWrite';

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface Form<Name extends CallName, Values> {
  values: Values;
  set(changes: Partial<Values>): void;
  reset(): void;
  /** Spread onto a field or a choice. */
  field<Key extends keyof Values & string>(key: Key): FieldBinding<Values[Key]>;
  /** For a message that the screen shows itself. Messages that no one shows become toasts. */
  errorOf(key: string): string | undefined;
  /** Checks all fields, or only those of one step, and shows their messages. */
  validate(keys?: readonly string[]): boolean;
  submit(options?: SendOptions): Promise<Reply<Name> | undefined>;
  isDirty: boolean;
  isSending: boolean;
  error: CallFailure | undefined;
}

const isUnder = (path: string, key: string): boolean => path === key || path.startsWith(`${key}.`);

function filterErrors(errors: FieldErrors, keep: (path: string) => boolean): FieldErrors {
  return Object.fromEntries(Object.entries(errors).filter(([path]) => keep(path)));
}

/** A form for one call, checked by that call's own schema. `toInput` maps the values to its input. */
export function useForm<Name extends CallName>(
  name: Name,
  initial: WriteInput<Name>,
): Form<Name, WriteInput<Name>>;
export function useForm<Name extends CallName, Values extends object>(
  name: Name,
  initial: Values,
  toInput: (values: Values) => WriteInput<Name>,
): Form<Name, Values>;
export function useForm<Name extends CallName, Values extends object>(
  name: Name,
  initial: Values,
  toInput = (values: Values) => values as unknown as WriteInput<Name>,
): Form<Name, Values> {
  const write = useWrite(name);
  // Only edits are state, so an initial value that arrives late still shows.
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [errors, setErrors] = useState<FieldErrors>({});
  const values = { ...initial, ...edits };
  const shownKeys = new Set<string>();
  const isShown = (path: string): boolean => [...shownKeys].some((key) => isUnder(path, key));

  function set(changes: Partial<Values>): void {
    const changed = Object.keys(changes);
    setEdits((before) => ({ ...before, ...changes }));
    setErrors((before) =>
      filterErrors(before, (path) => !changed.some((key) => isUnder(path, key))),
    );
  }

  function errorOf(key: string): string | undefined {
    shownKeys.add(key);
    return Object.entries(errors).find(([path]) => isUnder(path, key))?.[1];
  }

  function validate(keys?: readonly string[]): boolean {
    const found = filterErrors(
      checkInput(name, toInput(values)),
      (path) => keys?.some((key) => isUnder(path, key)) ?? true,
    );
    setErrors(found);
    const paths = Object.keys(found);
    const [firstMessage] = Object.values(found);
    if (firstMessage && !paths.some(isShown)) showToast(firstMessage, 'error');
    return paths.length === 0;
  }

  async function submit(options: SendOptions = {}) {
    if (!validate()) return undefined;
    return write.send(toInput(values), {
      ...options,
      onFailure(failure) {
        const { field, message } = failure;
        if (field) setErrors({ [field]: message });
        return options.onFailure?.(failure) || (field !== undefined && isShown(field));
      },
    });
  }

  return {
    values,
    set,
    reset() {
      setEdits({});
      setErrors({});
    },
    field: (key) => ({
      value: values[key],
      onChange: (value) => set({ [key]: value } as unknown as Partial<Values>),
      error: errorOf(key),
    }),
    errorOf,
    validate,
    submit,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    isSending: write.isSending,
    error: write.error,
  };
}
