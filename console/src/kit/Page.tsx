import { BRAND } from '@wealth/domain/brand';
import { useEffect, type ReactNode } from 'react';
import { Link } from 'react-router';
import type { Tone } from './states';

interface PageProps {
  title: string;
  /** One sentence on what staff do here. */
  description?: ReactNode;
  actions?: ReactNode;
  back?: { to: string; label: string };
  children: ReactNode;
}

export function Page({ title, description, actions, back, children }: PageProps) {
  useEffect(() => {
    document.title = `${title} · ${BRAND.shortName} console`;
  }, [title]);

  return (
    <div className="page stack">
      <header className="row between">
        <div>
          {back && (
            <Link className="back" to={back.to}>
              <span aria-hidden>←</span> {back.label}
            </Link>
          )}
          <h1>{title}</h1>
          {description && <p className="subtle">{description}</p>}
        </div>
        {actions && <Row>{actions}</Row>}
      </header>
      {children}
    </div>
  );
}

interface CardProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Card({ title, actions, children }: CardProps) {
  return (
    <section className="card stack">
      {title && (
        <header className="row between">
          <h2>{title}</h2>
          {actions && <Row>{actions}</Row>}
        </header>
      )}
      {children}
    </section>
  );
}

/** Buttons or chips side by side. With `fields`, equal columns of a form. */
export function Row({ fields, children }: { fields?: boolean; children: ReactNode }) {
  return <div className={fields ? 'columns' : 'row'}>{children}</div>;
}

/** Labels and their values. A value that is null or undefined is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  return (
    <dl className="facts">
      {Object.entries(facts).map(
        ([label, value]) =>
          value != null && (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

export function Stats({ children }: { children: ReactNode }) {
  return <dl className="stats">{children}</dl>;
}

interface StatProps {
  label: string;
  value: ReactNode;
  note?: ReactNode;
  tone?: Tone;
}

/** One headline figure, inside `Stats`. */
export function Stat({ label, value, note, tone = 'neutral' }: StatProps) {
  return (
    <div className="card">
      <dt>{label}</dt>
      <dd className={`figure ${tone}`}>{value}</dd>
      {note && <dd className="subtle">{note}</dd>}
    </div>
  );
}

/** A table cell with a quieter second line. */
export function TwoLines({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <>
      <div>{first}</div>
      <div className="subtle small">{second}</div>
    </>
  );
}
