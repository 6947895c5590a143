import type { InertProps } from './Inert';

export function Inert({ when, children }: InertProps) {
  return (
    <div
      data-layer
      inert={when}
      aria-hidden={when}
      style={{ position: 'absolute', inset: 0, display: 'flex', overflow: 'clip' }}
    >
      {children}
    </div>
  );
}
