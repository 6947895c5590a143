import { useSyncExternalStore } from 'react';

interface Toast {
  id: number;
  message: string;
  tone: 'gain' | 'loss';
}

const SHOWN_MS = { gain: 5000, loss: 12_000 };
const listeners = new Set<() => void>();
let shown: Toast[] = [];
let lastId = 0;

function show(toasts: Toast[]): void {
  shown = toasts;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function toast(message: string, tone: Toast['tone'] = 'gain'): void {
  const id = ++lastId;
  show([...shown.slice(-2), { id, message, tone }]);
  setTimeout(() => show(shown.filter((other) => other.id !== id)), SHOWN_MS[tone]);
}

export function Toasts() {
  const toasts = useSyncExternalStore(subscribe, () => shown);
  return (
    <div className="toasts" role="status">
      {toasts.map(({ id, message, tone }) => (
        <div key={id} className="toast">
          <span className={tone} aria-hidden>
            {tone === 'gain' ? '✓' : '!'}
          </span>
          {message}
        </div>
      ))}
    </div>
  );
}
