import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { isAddress } from '../businessNames';
import { endsInTrade, isOnlyTrade } from '../businessWords';
import { below, type Cell, findCellToRight, findLinesBelow, sharedWidth } from './cells';
import { companyKey, endsAsCompany, findCompanyName, hasLegalEnding } from './companyNames';

/** `other` is the job, the carrier, the bank, or whoever a vague label names. */
export type Party = 'seller' | 'sender' | 'payee' | 'buyer' | 'other';

/** A business's name as printed in one place. */
export interface Mention {
  name: string;
  key: string;
  cell: Cell;
  /** How sure the engine is of the name's most doubtful character. */
  confidence: number;
  /** The lines that are set close under the name. */
  lines: Cell[];
  party?: Party;
}

const PARTY_LABELS = Object.entries({
  payee:
    /^.{0,90}(?:remit(?:tance| ?payments?)? ?(?:to|address)|remit(?=:|$)|(?:p[ao]yable|made out|pay(?:ments?)?|che(?:ck|que)s?) ?to\b(?: the order of)?|(?:payee|beneficiary)(?: name)?)/i,
  sender: /^from(?= ?:|$)/i,
  seller:
    /^(?:(?:bill(?:ed)?|ship(?:ped)?|sold|invoice|received|purchased)?[ -]?from(?: ?\(?(?:sub)?contractor\)?)?|(?:sold|issued|supplied) ?by|(?:correspondence|inquiries) ?to|vendor|supplier|seller|shipper|subcontractor|producer)(?: ?name)?(?= ?:|$)/i,
  buyer:
    /^(?:(?:b[il1]{3}(?:ed)?|s[o0][l1i]d|sh[il1]p(?:ped)?|deliver(?:ed)?|invoiced?|charge|rented|issued|credit|submitted)[ -]?t[o0]|(?:bill|ship|invoice|deliver|site|job|service)[a-z]* ?(?:address|location|for\b)|(?:sold|ship|bill|customer|client|buyer|purchaser|consignee|lessee|renter|advertiser|agency|prepared ?for|in ?account ?with)(?: ?(?:name|info[a-z]*|details))?(?= ?:|$)|(?:sold|ship)(?= (?!by|from)\w+ \w))/i,
  other:
    /^(?:(?:mail ?)?to(?: ?\(?(?:owner|contractor)\)?)?|for|re|attn|attention|owner|sponsor|(?:general ?)?contractor|job(?: ?site)?|project|site|carrier|hauler|trucker|(?:ship(?:ped)? ?)?via|(?:via ?)?architect|bank|account|destination|(?:ordered|delivered|hauled|received|signed) ?by|name|address|department|dept|salesperson|sales ?rep)(?: ?(?:name|info[a-z]*|details))?(?= ?:|$)|^to(?= \w+ \w)/i,
}) as [Party, RegExp][];
const BLOCK_LINES = 5;
/** In heights of the page's usual print. */
export const LOGO_SIZE = 1.6;

/** The cell that a party's label points to: beside it if close, or else under it. */
function findNamedCell(label: Cell, labels: ReadonlyMap<Cell, unknown>): Cell | undefined {
  const right = findCellToRight(label);
  const reach = (label.text.length > 20 ? 3 : 9) * label.height;
  const isClose = right && !labels.has(right) && -sharedWidth(label, right) < reach;
  if (isClose && findCompanyName(right.text)) return right;
  // The label may be set in two lines, or stand left of an indented block.
  const under = below({ ...label, right: label.right + 4 * label.height });
  return under && /^to:?$/i.test(under.text) ? below(under) : under;
}

/** Whether the next line is the rest of this name, and not a name or a motto of its own. */
function continuesName(name: string, last: Cell, next: Cell, rest?: string): boolean {
  if (rest !== next.text.replace(/,$/, '') || isAddress(rest) || hasLegalEnding(name)) return false;
  if (/(?:&|\band|\bof)$/i.test(last.text) || rest.startsWith('&')) return true;
  if (endsAsCompany(name) || companyKey(rest).includes(companyKey(name))) return false;
  const isSamePrint = Math.abs(Math.log(last.height / next.height)) < 0.18;
  const isOneWord = !name.includes(' ');
  if (isOnlyTrade(rest)) return isSamePrint || isOneWord;
  const leastSize = isSamePrint && name.length > 4 ? 1.15 : LOGO_SIZE;
  const isLogo = Math.min(last.size, next.size) > leastSize && !last.text.includes(' ');
  // Initials in the same print as a company's name are its brand or station.
  const isBrand = !isOneWord || (isSamePrint && (name.length <= 4 || hasLegalEnding(rest)));
  const [word, ...more] = rest.split(/[ ,]+(?:& )?/);
  if (isOneWord && endsInTrade(`${name} ${word}`)) return true;
  return more.length <= 1 && (isLogo || (!isBrand && endsAsCompany(rest)));
}

/** Every name on the page, with the party that a label gives it. */
export function* findMentions(page: readonly Cell[]): Pausable<Mention[]> {
  const labels = new Map(
    yield* flatMapWithPauses(page, (cell) => {
      const [party, pattern = ''] = PARTY_LABELS.find(([, label]) => label.test(cell.text)) ?? [];
      const rest = cell.text.replace(pattern, '').replace(/^[\s:.]+/, '');
      return party ? [[cell, { party, rest }] as const] : [];
    }),
  );
  const parties = new Map<Cell, Party>();
  for (const [label, { party, rest }] of labels) {
    const named = rest ? label : findNamedCell(label, labels);
    if (named) parties.set(named, party);
    // The buyer's name may follow a person's, and a job's name the buyer's.
    const [next] = named && /buyer|other/.test(party) ? findLinesBelow(named, 1) : [];
    if (next && named && !labels.has(next) && Math.abs(next.left - named.left) < named.height)
      parties.set(next, party);
  }
  const names = yield* flatMapWithPauses(page, (cell) => [
    findCompanyName(labels.get(cell)?.rest ?? cell.text),
  ]);
  const joined = new Set<Cell>();
  return yield* flatMapWithPauses(page, (cell): Mention[] => {
    let name = !joined.has(cell) && names[cell.index];
    if (!name) return [];
    let [last, confidence] = [cell, cell.confidence];
    for (const next of findLinesBelow(cell, 2, 0.95)) {
      const isOthers = labels.has(next) || (parties.has(next) && !parties.has(cell));
      if (isOthers || !continuesName(name, last, next, names[next.index])) break;
      name = `${name}${last.text.endsWith(',') ? ',' : ''} ${next.text}`;
      [last, confidence] = [next, Math.min(confidence, next.confidence)];
      joined.add(next);
    }
    const lines = findLinesBelow(last, BLOCK_LINES, 1.5);
    const end = lines.findIndex(
      (line) => labels.has(line) || (parties.has(line) && !parties.has(cell)),
    );
    if (end >= 0) lines.length = end;
    return [{ name, key: companyKey(name), cell, confidence, lines, party: parties.get(cell) }];
  });
}
