import { Decisions } from './decisions';
import { Imports } from './import/imports';
import { Matcher } from './matcher';
import type { StatementParts } from './parts';
import { Receipts } from './receipts';
import { Reports } from './reports';

/** Card statements: their import, the matching of their charges, and the clerk's work on them. */
export class Statements {
  readonly imports: Imports;
  readonly matcher: Matcher;
  readonly reports: Reports;
  readonly decisions: Decisions;

  constructor(parts: StatementParts) {
    const receipts = new Receipts(parts.db);
    this.imports = new Imports(parts);
    this.matcher = new Matcher({ ...parts, receipts });
    this.reports = new Reports({ ...parts, receipts, matcher: this.matcher });
    this.decisions = new Decisions({ ...parts, receipts, reports: this.reports });
  }
}
