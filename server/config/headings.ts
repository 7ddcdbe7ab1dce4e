import { fold } from '../../src/common/utils/fold';
import { rowMistake, type Row } from './table';

/** `User Name`, `user_name` and `Username [Required]` are the same heading. `Employee #` is not `Employee`. */
function normalizeHeading(heading: string): string {
  return fold(heading)
    .replace(/(?!^)#/, 'number')
    .replace(/\(.*\)|\[.*\]|[^a-z]/g, '');
}

/** Finds columns by patterns for their headings, which are compared as lower-case letters alone. */
export class Headings {
  private readonly cells: string[];

  constructor(private readonly row: Row) {
    this.cells = row.cells.map(normalizeHeading);
  }

  findAll(pattern: RegExp): number[] {
    return this.cells.flatMap((cell, at) => (pattern.test(cell) ? at : []));
  }

  /** The column of the first pattern that fits any. Throws if it fits two. */
  find(patterns: RegExp[]): number | undefined {
    const [at, again] = patterns.map((one) => this.findAll(one)).find((all) => all.length) ?? [];
    if (at === undefined || again === undefined) return at;
    throw rowMistake(this.row, `has the heading "${this.row.cells[at]}" twice. Rename one`);
  }
}
