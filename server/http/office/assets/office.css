/* The colour variables come from the app's theme. */
:root {
  --bar: 48px;
  --control: 36px;
}
@media (pointer: coarse) {
  :root {
    --control: 44px;
  }
}
[hidden] {
  display: none !important;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    0.9375rem/1.35 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1,
h2,
p,
ul,
figure {
  margin: 0;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
.secondary,
th,
::placeholder {
  color: var(--secondary);
}
.figure {
  text-align: right;
}
.figure,
.day,
th {
  white-space: nowrap;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.typed {
  white-space: pre-line;
}

/* Layout */
.bar,
.bar form,
.head,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.bar,
.head {
  justify-content: space-between;
}
.bar {
  min-height: var(--bar);
  padding: 0 max(24px, 50% - 776px);
  background: var(--group);
  border-bottom: 1px solid var(--separator);
}
.bar nav {
  display: flex;
  margin: 0 auto 0 24px;
}
.bar nav a {
  display: grid;
  align-items: center;
  height: calc(var(--bar) - 1px);
  padding: 0 16px;
  color: var(--secondary);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -3px;
}
.bar nav a:hover,
.bar nav [aria-current] {
  color: var(--accent);
}
.bar nav [aria-current] {
  box-shadow: inset 0 -3px var(--accent);
}
.brand {
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}
.brand span {
  color: var(--secondary);
  font-weight: 400;
}
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
main {
  max-width: 1600px;
  margin: auto;
  padding: 12px 24px 32px;
}
main.narrow {
  max-width: 440px;
  padding-top: 10vh;
}
.group {
  background: var(--group);
  border-radius: 12px;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 64px 24px;
  text-align: center;
}

/* Controls */
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control);
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--accentTint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  padding: 0 16px;
  background: var(--accent);
  color: var(--onAccent);
}
.plain {
  background: none;
}
.back {
  padding-left: 0;
}
button:active,
.button:active {
  opacity: 0.6;
}
button:disabled {
  background: var(--fill);
  color: var(--outline);
  cursor: default;
}
.chip {
  padding: 4px 12px;
  border: 1px solid var(--separator);
  border-radius: 999px;
  background: var(--group);
  text-decoration: none;
  white-space: nowrap;
}
.chip strong {
  color: var(--text);
}
.chip:hover,
.chip[aria-current] {
  border-color: var(--accent);
  background: var(--accentTint);
}
kbd {
  padding: 0 5px;
  border: 1px solid;
  border-radius: 4px;
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 400;
}
.field {
  display: grid;
  gap: 4px;
  min-width: 0;
}
label {
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: var(--control);
  padding: 4px 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--group);
  color: inherit;
  font: inherit;
}
.field :focus-visible {
  outline-offset: -1px;
}
[type='checkbox'],
[type='radio'] {
  width: 20px;
  height: 20px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}
textarea {
  resize: vertical;
}

/* States */
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin: 2px 4px 2px 0;
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;
}
.badge.neutral {
  font-weight: 400;
}
.badge svg {
  width: 16px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
.outcome {
  display: flex;
  align-items: center;
  min-width: 0;
  white-space: nowrap;
}
.outcome > span {
  padding: 4px 12px;
  overflow: hidden;
  border-radius: 999px;
  text-overflow: ellipsis;
}
.banner {
  display: grid;
  gap: 4px;
  padding: 12px 16px;
  border-radius: 12px;
}
.neutral {
  background: var(--fill);
  color: var(--secondary);
}
.sent {
  background: var(--sentTint);
  color: var(--sent);
}
.waiting {
  background: var(--waitingTint);
  color: var(--waiting);
}
.failed {
  background: var(--failedTint);
  color: var(--failed);
}

/* Tables */
.list {
  width: 100%;
  font-size: 0.875rem;
  border-collapse: collapse;
}
.list th,
.list td {
  height: var(--control);
  padding: 2px 8px;
}
.list tr > :first-child {
  padding-left: 12px;
}
.list tr > :last-child {
  padding-right: 12px;
}
.list thead th {
  position: sticky;
  top: 0;
  z-index: 1;
  border-radius: 12px 12px 0 0;
  background: var(--group);
}
.list th:not(.figure) {
  text-align: left;
}
.list tbody tr,
.list tfoot tr {
  position: relative;
  border-top: 1px solid var(--separator);
}
.list a {
  font-weight: 600;
  text-decoration: none;
  scroll-margin-block: 80px;
}
.list thead a {
  display: block;
  padding-block: 6px;
}
[aria-sort='ascending'] a::after {
  content: ' ↑' / '';
}
[aria-sort='descending'] a::after {
  content: ' ↓' / '';
}
/* In a linked table or grid, the whole of a row is its link. */
.linked :is(tbody tr, li):is(:hover, :focus-within) {
  background: var(--accentTint);
}
.linked :is(tbody, li) a {
  font-weight: 600;
  text-decoration: none;
}
.linked :is(tbody, li) a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.paging {
  justify-content: center;
}

@media (max-width: 900px) {
  .wide {
    display: none;
  }
  main,
  .bar {
    padding-inline: 12px;
  }
  .bar nav {
    margin-left: 0;
  }
}
