/* A document's page: its pages at the left, whole, and its fields at the right. */
.review {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 580px;
  gap: 8px 12px;
  height: calc(100dvh - var(--bar));
  padding-block: 8px;
}
.steps {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.steps .outcome {
  flex: 1;
  justify-content: center;
}

/* The pages */
.viewer {
  position: relative;
  container-type: size;
  border-radius: 12px;
  background: var(--fill);
}
#enlarge {
  position: absolute;
  top: 2px;
  right: 12px;
  z-index: 2;
  min-height: 24px;
}
.sheets {
  display: flex;
  align-items: start;
  justify-content: safe center;
  gap: 12px;
  height: 100%;
  padding: 0 12px;
  overflow: auto;
  border-radius: 12px;
  outline-offset: 0;
  scroll-padding: 48px;
}
.sheets figure {
  /* As wide as it is at full height, with room for its caption and a scroll bar. */
  --fitted: calc((100cqh - 46px) * var(--ratio, 0.75));
  width: var(--fitted);
  min-width: min(0.75 * var(--fitted), 340px);
}
.sheets figure:not(.loaded) img {
  visibility: hidden;
}
.sheets figcaption {
  overflow: hidden;
  color: var(--secondary);
  font-size: 0.875rem;
  line-height: 28px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.sheets figcaption strong {
  padding: 2px 8px;
  border-radius: 999px;
}
.sheets .empty {
  flex: none;
  align-self: center;
  width: 320px;
  padding-block: 32px;
}
.sheet {
  position: relative;
}
.sheet img {
  display: block;
  width: 100%;
  cursor: zoom-in;
}
.twin figcaption {
  color: var(--text);
  font-weight: 600;
}
.twin img {
  outline: 2px dashed var(--waiting);
}
.sheets.enlarged {
  flex-direction: column;
  align-items: safe center;
  justify-content: start;
  padding-bottom: 12px;
}
.enlarged figure {
  width: clamp(min(100%, 4 * var(--fitted)), 1.6 * var(--fitted), 200%);
}
.enlarged .sheet img {
  cursor: zoom-out;
}

/* Paper is white in both themes, so a mark keeps its colours. */
.mark {
  --ink: #0057d9;
  position: absolute;
  border-radius: 3px;
  background: color-mix(in srgb, var(--ink) 10%, transparent);
  outline: 1px solid var(--ink);
  pointer-events: none;
}
.mark.doubtful {
  --ink: #a85800;
}
.mark.current,
.mark.doubtful {
  outline-width: 3px;
}
.mark.current::after {
  content: attr(data-label);
  position: absolute;
  bottom: 100%;
  left: -3px;
  z-index: 1;
  padding: 0 6px;
  border-radius: 3px 3px 0 0;
  background: var(--ink);
  color: #fff;
  font-size: 0.8125rem;
  white-space: nowrap;
}

/* The fields */
.panel,
#fields {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.panel {
  position: relative;
  padding: 0 4px;
  overflow-y: auto;
  scroll-padding-bottom: 56px;
}
.panel .head {
  flex-wrap: nowrap;
  align-items: baseline;
}
.panel .amount {
  font-size: 1.375rem;
}
.panel .banner {
  padding: 8px 12px;
}
.banner :is(a, .secondary) {
  color: inherit;
}
.banner button {
  background: var(--group);
}
.rows {
  display: grid;
  gap: 6px;
  padding: 12px;
}
.row {
  display: grid;
  grid-template-columns: 168px 190px minmax(0, 1fr);
  align-items: center;
  column-gap: 8px;
}
.row > label,
.tick {
  display: flex;
  align-items: center;
  gap: 8px;
}
.row label {
  font-weight: 400;
}
.row > label kbd {
  border-color: var(--separator);
  color: var(--secondary);
}
.row > :is(.broad, .tick, .typed, .notes) {
  grid-column: 2 / -1;
}
.row :is(input, textarea):read-only:not([type='checkbox'], [type='radio']) {
  border-color: var(--separator);
  background: var(--ground);
}
.tick {
  min-height: 28px;
}
.clipping {
  max-width: 100%;
  max-height: 32px;
  border-radius: 4px;
  cursor: zoom-in;
}
.notes {
  display: grid;
  justify-items: start;
  gap: 2px;
  font-size: 0.875rem;
}
.notes fieldset,
.notes legend {
  margin: 0;
  padding: 0;
  border: 0;
}
.dot {
  display: inline-block;
  width: 7px;
  height: 7px;
  margin: 0 -13px 0 6px;
  border-radius: 50%;
  background: var(--outline);
  vertical-align: 1px;
}
.legend .dot {
  margin-right: 2px;
}
.legend,
.confirmed,
.leave {
  font-size: 0.875rem;
}
.confirmed {
  color: var(--sent);
}
.doubt,
.error {
  font-weight: 600;
}
.doubt {
  color: var(--waiting);
}
.error {
  color: var(--failed);
}
.row.doubtful .field > input {
  border: 2px solid var(--waiting);
  background: var(--waitingTint);
}
.review .field > [aria-invalid] {
  border: 2px solid var(--failed);
}
.decide {
  position: sticky;
  bottom: 0;
  padding: 4px 0;
  background: var(--ground);
}
#check {
  min-width: 200px;
}
/* It waits a moment on every page, and must not flash. */
#check:disabled {
  background: var(--accent);
  color: var(--onAccent);
  opacity: 0.7;
}
#fields:not(.edited) .ifEdited,
.edited .unlessEdited {
  display: none;
}
.leave {
  flex: 1 1 0;
  overflow: hidden;
  text-align: right;
  white-space: nowrap;
  visibility: hidden;
}
.rows:focus-within ~ .decide .leave {
  visibility: visible;
}

/* What has happened to it */
.change {
  display: block;
}
.change :is(del, ins) {
  text-decoration: none;
}
.change ins {
  font-weight: 600;
}
.crossed :is(th, td) {
  padding: 2px 8px 2px 0;
  color: inherit;
  text-align: left;
  white-space: normal;
}
.crossed th {
  font-weight: 400;
}
.crossed td {
  font-weight: 600;
}
.timeline {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 12px;
}
.timeline li {
  display: flex;
  gap: 12px;
}
dialog {
  width: 576px;
  padding: 20px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  background: var(--group);
  color: inherit;
}
.review dialog {
  margin: 156px max(24px, 50% - 776px) auto auto;
}

dialog::backdrop {
  background: rgb(0 0 0 / 30%);
}

@media (max-width: 1100px) {
  .review {
    grid-template-columns: minmax(0, 1fr) 440px;
  }
  .row {
    grid-template-columns: 150px minmax(0, 1fr);
  }
  .clipping {
    grid-column: 2;
    max-height: 24px;
    margin-top: 2px;
  }
  .leave {
    display: none;
  }
}

@media (max-width: 800px) {
  .review {
    grid-template: auto 70dvh auto / minmax(0, 1fr);
    height: auto;
  }
  .steps {
    flex-wrap: wrap;
  }
  .panel {
    overflow: visible;
  }
}
