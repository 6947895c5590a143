import { useEffect, useRef } from 'react';
import { Link, NavLink, Route, Routes, useLocation } from 'react-router';
import { Empty, Page } from '../kit';
import { pages } from '../pages';
import { SignedInStaff } from '../pages/identity';
import { Brand, PlatformClock } from './Brand';
import { SECTIONS } from './pages';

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
