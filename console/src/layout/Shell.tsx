import { formatNumber } from '@wealth/domain/format';
import { useEffect, useRef } from 'react';
import { Link, NavLink, Route, Routes, useLocation } from 'react-router';
import { Chip, Empty, Page } from '../kit';
import { pages } from '../pages';
import { SignedInStaff } from '../pages/identity';
import { Brand, PlatformClock } from './Brand';
import { SECTIONS } from './pages';
import { useAttention } from './useAttention';

function Waiting({ path }: { path: string }) {
  const items = useAttention().data?.items.filter((item) => item.path.split('?')[0] === path) ?? [];
  const total = items.reduce((sum, { count }) => sum + count, 0);
  if (!total) return null;
  const isUrgent = items.some(({ urgent, count }) => urgent && count > 0);
  // Today says the same in words.
  return (
    <span aria-hidden>
      <Chip tone={isUrgent ? 'caution' : 'neutral'}>{formatNumber(total)}</Chip>
    </span>
  );
}

function Sidebar() {
  return (
    <header className="sidebar">
      <Brand />
      <PlatformClock />
      <nav aria-label="Pages">
        {SECTIONS.map((section) => (
          <div key={section} role="group" aria-label={section}>
            {section !== 'Overview' && <p aria-hidden>{section}</p>}
            {pages.map(
              ({ path, sidebar }) =>
                sidebar?.section === section && (
                  <NavLink key={path} to={path} end={path === '/'}>
                    {sidebar.label}
                    <Waiting path={path} />
                  </NavLink>
                ),
            )}
          </div>
        ))}
      </nav>
      <SignedInStaff />
    </header>
  );
}

function UnknownPage() {
  return (
    <Page title="Page not found">
      <Empty title="There is no page at this address">
        <Link to="/">Go to Today</Link>
      </Empty>
    </Page>
  );
}

export function Shell() {
  const main = useRef<HTMLElement>(null);
  const { pathname } = useLocation();

  const { refetch } = useAttention();

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [pathname, refetch]);

  // The keyboard continues in the page that was opened, not in the sidebar.
  useEffect(() => {
    main.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className="shell">
      <a className="skip" href="#main">
        Skip to the page
      </a>
      <Sidebar />
      <main id="main" ref={main} tabIndex={-1}>
        <Routes>
          {pages.map(({ path, component: Component }) => (
            <Route key={path} path={path} element={<Component />} />
          ))}
          <Route path="*" element={<UnknownPage />} />
        </Routes>
      </main>
    </div>
  );
}
