.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}
.skip:focus {
  position: fixed;
  z-index: 2;
  top: 8px;
  left: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--raised);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 16px;
  border-right: 1px solid var(--hairline);
  background: var(--card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  line-height: 1.25;
}
.sidebar nav {
  flex: 1;
  margin: 0 -16px;
  padding: 0 8px 8px;
  border-bottom: 1px solid var(--hairline);
  font-size: 0.8125rem;
  scrollbar-width: thin;
  overflow-y: auto;
}
.sidebar nav p {
  padding: 10px 8px 2px;
  color: var(--subtleText);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 3px 8px;
  border-radius: 8px;
  color: var(--text);
  text-decoration: none;
  outline-offset: -2px;
}
.sidebar nav a:hover {
  background: var(--raised);
}
.sidebar nav a.active {
  background: var(--actionTint);
  color: var(--action);
  font-weight: 600;
}

.page {
  max-width: 1360px;
  margin: 0 auto;
  padding: 24px 32px 96px;
}
.page > header {
  margin-bottom: 4px;
}
.page > header p {
  max-width: 80ch;
  margin-top: 2px;
}
.back {
  display: inline-block;
  margin-bottom: 4px;
  font-size: 0.8125rem;
  text-decoration: none;
}
.entrance {
  max-width: 420px;
  margin: 12vh auto 0;
  padding: 16px;
}
.card {
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
}

.dialog {
  width: 520px;
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  box-shadow: 0 24px 64px rgb(0 0 0 / 30%);
}
.dialog.wide,
.dialog:has(.wide) {
  width: 920px;
}
.dialog::backdrop {
  background: var(--veil);
}
.dialog > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 12px;
}
.dialog > header h2 {
  font-size: 1.125rem;
  overflow-wrap: anywhere;
}

.toasts {
  position: fixed;
  right: 24px;
  bottom: 24px;
  display: grid;
  gap: 8px;
  justify-items: end;
  pointer-events: none;
}
.toast {
  display: flex;
  gap: 10px;
  max-width: 440px;
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--raised);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}
.toast span {
  font-weight: 700;
}

@media (max-width: 860px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }
  .sidebar nav,
  .sidebar nav div {
    display: flex;
    flex: none;
    white-space: nowrap;
  }
  .sidebar nav p {
    display: none;
  }
  .page {
    padding-inline: 16px;
  }
}
