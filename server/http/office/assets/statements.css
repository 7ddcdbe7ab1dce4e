.statements {
  max-width: 1100px;
}
.card {
  padding: 12px 16px;
}
summary {
  padding: 6px 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
.actions > :is(select, input) {
  width: auto;
  max-width: 220px;
}
.importing,
.explaining {
  display: grid;
  align-items: end;
  gap: 8px;
}
.importing {
  grid-template-columns: minmax(0, 1fr) auto;
}
.importing p {
  grid-column: 1 / -1;
}
::file-selector-button {
  margin-right: 12px;
  font: inherit;
}

/* A statement */
.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px 8px 12px;
}
.totals a {
  display: flex;
  flex: 1 1 220px;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
  padding: 6px 8px;
  border-radius: 8px;
  text-decoration: none;
}
.totals a:hover {
  background: var(--accentTint);
}
.totals strong {
  color: var(--text);
  font-size: 1.25rem;
}
.key {
  width: 100%;
  font-weight: 600;
}
.key:is(.tied, .explained, .open)::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--share);
}
.progress {
  display: block;
  width: 160px;
  height: 8px;
  border-radius: 4px;
  background: var(--share);
}
.progress rect {
  fill: var(--share);
}
.totals .progress {
  width: 100%;
  margin: 0 8px;
}
.tied {
  --share: var(--sent);
}
.explained {
  --share: var(--outline);
}
.open,
.progress {
  --share: var(--waiting);
}
.points {
  padding: 0 16px;
}
.points li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: 44px;
  padding: 4px 0;
}
.points li + li {
  border-top: 1px solid var(--separator);
}
.points label .secondary {
  font-weight: 400;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 400px;
  align-items: start;
  gap: 16px;
}
.columns .head {
  min-height: var(--control);
}
.owed {
  color: var(--waiting);
  font-weight: 600;
}

/* A charge */
.compared {
  table-layout: fixed;
}
.compared thead td {
  width: 96px;
}
.compared .waiting th {
  color: inherit;
}
.compared strong {
  display: inline-block;
  margin-left: 4px;
}
.charge .tick {
  font-weight: 400;
}
#fields:not(:has(:checked)) .ifFixed {
  display: none;
}
.explaining {
  grid-template-columns: minmax(0, 1fr) 120px auto;
}
.explaining .suggestions {
  right: 0;
}

@media (max-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
