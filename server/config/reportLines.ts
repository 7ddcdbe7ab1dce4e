const THINGS = '(?:records?|rows?|items?|entries|lines?|jobs?|projects?|vendors?|suppliers?)';
const COUNT = '\\d[\\d., ]*';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = `(?:[a-z]+day,? )?(?:\\d+[-/.]\\d+[-/.]\\d|\\d+[ -]${MONTH}|${MONTH} \\d)`;

/** Each pattern is narrow enough to leave alone a vendor such as Total Tools or Printed Matter. */
const FOOTER = new RegExp(
  [
    `(?:grand |sub)?totals?(?: (?:number of )?${THINGS})?:? ${COUNT}(?:${THINGS})?$`,
    `(?:number of ${THINGS}|${THINGS}(?: count)?|count): ?${COUNT}$`,
    `${COUNT}${THINGS}(?: (?:listed|found|printed|exported|selected|in total))?\\.?$`,
    'page \\d+(?: ?(?:of|/) ?\\d+)?$',
    '\\W*end of (?:report|list|file)\\W*$',
    `(?:report )?(?:printed|generated|exported|run)(?: on| at| date)?(?::| ${DATE})`,
    '(?:report (?:printed|run)|(?:report )?(?:generated|exported)) by ',
  ]
    .map((pattern) => `^${pattern}`)
    .join('|'),
  'i',
);
const RULE_OR_TOTAL = new RegExp(
  `^(?:[^\\p{L}\\p{N}]*|(?:grand |sub)?totals?(?: ${THINGS})?:?)$`,
  'iu',
);

/** What a report puts among its rows: a ruled line, a total, a page number or when it was printed. */
export function isReportLine(text: string, textBeside: string): boolean {
  return FOOTER.test(text) || (RULE_OR_TOTAL.test(text) && !/\p{L}/u.test(textBeside));
}
