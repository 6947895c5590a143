* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--canvas);
  color: var(--text);
  font:
    0.875rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.375rem;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--action);
  text-underline-offset: 2px;
}
img {
  max-width: 100%;
}
code {
  font:
    0.8125rem ui-monospace,
    monospace;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
main:focus-visible {
  outline: none;
}

.subtle {
  color: var(--subtleText);
}
.small {
  font-size: 0.75rem;
}
.action {
  color: var(--action);
  --tint: var(--actionTint);
}
.gain {
  color: var(--gain);
  --tint: var(--gainTint);
}
.caution {
  color: var(--caution);
  --tint: var(--cautionTint);
}
.loss {
  color: var(--loss);
  --tint: var(--lossTint);
}
.tinted {
  background: var(--tint);
}
.tinted.neutral {
  color: var(--subtleText);
  background: color-mix(in srgb, var(--subtleText) 12%, transparent);
}
.unseen,
.skip:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.between {
  justify-content: space-between;
  gap: 8px 16px;
}
.row.end {
  justify-content: flex-end;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
  align-items: start;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
