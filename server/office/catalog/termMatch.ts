import { isIdTerm, parseSearch, type Condition } from '../../../src/common/model/searchTerms';
import type { Reader } from './reader';

/** Marks the terms of a document's job, which it has beside its others. */
export const JOB_MARK = '#';
/** With more endings than this, a start is left for FTS5 to complete. */
const MOST_COMPLETIONS = 32;
/** No term is a lone full stop. */
const NO_TERM = '"."';

/** Each step seeks to the next term, so this costs the same however many documents have them. */
const COMPLETIONS = `WITH RECURSIVE found (term) AS (
    SELECT (SELECT term FROM catalogVocabulary WHERE term >= ?1)
    UNION ALL
    SELECT (SELECT term FROM catalogVocabulary WHERE term >= found.term || char(1))
    FROM found WHERE instr(term, ?1) = 1 LIMIT ${MOST_COMPLETIONS + 1})
  SELECT term FROM found WHERE instr(term, ?1) = 1`;

/** Gives the FTS5 phrases that find the terms with this start. */
export type PhraseWriter = (start: string) => Promise<string[]>;

/** Job 104 is not job 1040, so a job's number is matched whole. */
const isWholeTerm = (start: string): boolean => start.startsWith(JOB_MARK) && /\d$/.test(start);

export const writePrefixPhrase = (start: string): Promise<string[]> =>
  Promise.resolve([`"${start}"${isWholeTerm(start) ? '' : '*'}`]);

/** FTS5 seeks among the documents of a whole term, but first reads all those of a prefix. */
export async function writeWholePhrases(reader: Reader, start: string): Promise<string[]> {
  if (isWholeTerm(start)) return writePrefixPhrase(start);
  const rows = await reader.all<{ term: string }>(COMPLETIONS, start);
  if (rows.length > MOST_COMPLETIONS) return writePrefixPhrase(start);
  return rows.map(({ term }) => `"${term}"`);
}

export async function writeMatch(conditions: Condition[], write: PhraseWriter): Promise<string> {
  const writeOne = async (starts: Condition): Promise<string> =>
    `(${(await Promise.all(starts.map(write))).flat().join(' OR ') || NO_TERM})`;
  return (await Promise.all(conditions.map(writeOne))).join(' AND ');
}

/** Reads the Job box as Search is read, but for the job's number and name alone. */
export function parseJobSearch(typed: string): Condition[] {
  return parseSearch(typed.replace(/^\s*job\s+(?=\S)/i, '')).map((starts) =>
    starts.filter((start) => !isIdTerm(start)).map((start) => JOB_MARK + start),
  );
}
