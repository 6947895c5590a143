import { BRAND } from '@wealth/domain/brand';
import type { ReactNode } from 'react';
import { useRead } from '../api/hooks';
import { Chip, formatTime } from '../kit';

export function Brand() {
  return (
    <div className="brand">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={32} height={32} />
      <div>
        <strong>{BRAND.shortName}</strong>
        <div className="subtle small">Staff console</div>
      </div>
    </div>
  );
}

/** The server's business time, and whether it is a sandbox. */
export function PlatformClock() {
  const { data } = useRead('getPlatform', {}, { refreshEvery: 30_000 });
  if (!data) return null;
  return (
    <div className="row">
      {data.mode === 'sandbox' && <Chip tone="caution">Sandbox</Chip>}
      <time className="subtle small" dateTime={data.now}>
        {formatTime(data.now)}
      </time>
    </div>
  );
}

/** The frame of a page that is shown before sign-in. */
export function Entrance({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="entrance stack">
      <Brand />
      <div className="card stack">
        <h1>{title}</h1>
        {children}
      </div>
      <PlatformClock />
    </main>
  );
}
