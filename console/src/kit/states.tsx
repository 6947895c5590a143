import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';

export type Tone = 'neutral' | 'action' | 'gain' | 'caution' | 'loss';

export function Chip({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  return <span className={`chip tinted ${tone}`}>{children}</span>;
}

interface StatusChipProps<Status extends string> {
  status: Status;
  /** The wording and tone of every status, so that no raw name can show. */
  labels: Record<NoInfer<Status>, readonly [label: string, tone: Tone]>;
}

export function StatusChip<Status extends string>({ status, labels }: StatusChipProps<Status>) {
  const [label, tone] = labels[status];
  return <Chip tone={tone}>{label}</Chip>;
}

export function Notice({ tone = 'action', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <div className={`notice tinted ${tone}`} role={tone === 'loss' ? 'alert' : undefined}>
      {children}
    </div>
  );
}

/** Without `share` (0 to 1), it shows only that work goes on. */
export function Progress({ label, share }: { label: string; share?: number }) {
  return (
    <label className="progress">
      {label}
      <progress value={share} />
    </label>
  );
}

export function Empty({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <div className="empty">
      <strong>{title}</strong>
      {children && <div className="subtle">{children}</div>}
    </div>
  );
}

interface LoadedProps<Reply> {
  read: UseQueryResult<Reply>;
  children: (reply: Reply) => ReactNode;
}

/** A skeleton while a read loads, its error with a retry, and then its reply. */
export function Loaded<Reply>({ read, children }: LoadedProps<Reply>) {
  return (
    <>
      {read.error && (
        <Notice tone="loss">
          <div className="row between">
            {read.error.message}
            <Button onClick={() => void read.refetch()}>Try again</Button>
          </div>
        </Notice>
      )}
      {read.data !== undefined && children(read.data)}
      {read.isLoading && <div className="skeleton" role="status" aria-label="Loading" />}
    </>
  );
}
