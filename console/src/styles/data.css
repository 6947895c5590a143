.chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  padding: 10px 12px;
  border-radius: 8px;
  overflow-wrap: anywhere;
}
.empty {
  display: grid;
  gap: 4px;
  padding: 40px 16px;
  text-align: center;
}
.skeleton {
  height: 144px;
  margin: 12px;
  background: repeating-linear-gradient(var(--raised) 0 28px, transparent 28px 38px);
  animation: pulse 0.9s infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

.facts {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 6px 24px;
}
.facts > div {
  display: contents;
}
.facts dd {
  overflow-wrap: anywhere;
}
dt {
  color: var(--subtleText);
}
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 12px;
}
.stats dt,
.stats .subtle {
  font-size: 0.8125rem;
}
.figure {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}

.queue,
.table {
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
}
.queue {
  overflow: hidden;
}
.queue .table {
  border: 0;
  border-radius: 0;
}
.queue > .notice {
  margin: 12px;
}
.toolbar {
  min-height: 55px;
  padding: 10px 12px;
  border-bottom: 1px solid var(--hairline);
}
.toolbar [type='search'] {
  flex: 0 1 280px;
}
.bulk {
  margin-left: auto;
}
.pager {
  padding: 8px 12px;
  border-top: 1px solid var(--hairline);
}

.table {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 12px;
  text-align: left;
}
td {
  overflow-wrap: break-word;
  max-width: 440px;
}
thead {
  color: var(--subtleText);
  font-size: 0.75rem;
}
th {
  font-weight: 600;
  white-space: nowrap;
}
tbody tr {
  border-top: 1px solid var(--hairline);
}
tbody tr:hover {
  background: var(--raised);
}
tbody tr.ticked {
  background: var(--raised);
  box-shadow: inset 2px 0 var(--action);
}
td > a,
td > div > a {
  font-weight: 500;
  text-decoration: none;
}
td a:hover {
  text-decoration: underline;
}
.tick {
  width: 28px;
  padding-right: 0;
}
.number,
.actions,
.tight {
  white-space: nowrap;
}
.number,
.actions {
  text-align: right;
}
.number {
  font-variant-numeric: tabular-nums;
}
.actions .row {
  flex-wrap: nowrap;
  justify-content: flex-end;
}
.actions > .button + .button {
  margin-left: 8px;
}
td .button {
  min-height: 28px;
  font-size: 0.8125rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.tile {
  display: grid;
  gap: 4px;
  align-content: start;
  height: 100%;
  color: inherit;
  text-decoration: none;
}
.card .tiles {
  grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
  gap: 8px 16px;
}
.tile:hover {
  border-color: var(--action);
}
.sidebar nav .chip {
  padding-block: 0;
}
