import { Refusal } from '@wealth/domain/refusal';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import type { WriteState } from '../api/hooks';
import { Button } from './Button';
import { Notice, Progress } from './states';

/** The fields of a submitted form, by name. The call's schema checks them. */
export interface FormValues {
  text<Value extends string = string>(name: string): Value;
  /** Undefined when the field is blank. */
  optional<Value extends string = string>(name: string): Value | undefined;
  checked(name: string): boolean;
  file(name?: string): File | undefined;
}

function valuesOf(form: HTMLFormElement): FormValues {
  const data = new FormData(form);
  const text = <Value extends string>(name: string) => String(data.get(name) ?? '') as Value;
  return {
    text,
    optional: <Value extends string>(name: string) =>
      text(name).trim() ? text<Value>(name) : undefined,
    checked: (name) => data.has(name),
    file: (name = 'file') => [data.get(name)].find((entry) => entry instanceof File),
  };
}

export const FormError = createContext<Refusal | null>(null);

interface FormProps {
  write: WriteState;
  /** May throw a `Refusal`, which shows like one from the server. */
  onSubmit: (values: FormValues) => void;
  submitLabel: string;
  danger?: boolean;
  onCancel?: () => void;
  children?: ReactNode;
}

/** Shows a refusal beside the field that it names, or else above the button. */
export function Form({ write, onSubmit, submitLabel, danger, onCancel, children }: FormProps) {
  const form = useRef<HTMLFormElement>(null);
  const [fieldNames, setFieldNames] = useState<string[]>([]);
  const [ownError, setOwnError] = useState<Refusal | null>(null);
  const { busy, progress } = write;
  const error = ownError ?? write.error;

  useEffect(() => {
    form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [error]);

  return (
    <form
      ref={form}
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        event.stopPropagation();
        if (busy) return;
        setFieldNames([...new FormData(event.currentTarget).keys()]);
        setOwnError(null);
        try {
          onSubmit(valuesOf(event.currentTarget));
        } catch (thrown) {
          if (!(thrown instanceof Refusal)) throw thrown;
          setOwnError(thrown);
        }
      }}
    >
      <FormError value={error}>{children}</FormError>
      {error && !fieldNames.includes(error.field ?? '') && (
        <Notice tone="loss">{error.message}</Notice>
      )}
      {busy && progress > 0 && (
        <Progress
          label={progress < 1 ? 'Uploading' : 'Reading the file'}
          share={progress < 1 ? progress : undefined}
        />
      )}
      <div className="row end">
        {onCancel && <Button onClick={onCancel}>Cancel</Button>}
        <Button type="submit" variant={danger ? 'danger' : 'primary'} busy={busy}>
          {submitLabel}
        </Button>
      </div>
    </form>
  );
}
