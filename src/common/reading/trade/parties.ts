import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { isAddress, isSlogan, toNameKey, findBusinessName } from '../businessNames';
import { endsInTrade, isOnlyTrade, withTradeApart } from '../businessWords';
import { loosely, toPlainWords } from '../text';
import { below, type Cell, findCellToRight, sharedWidth } from './cells';
import { labelWordAt } from './labels';
import { TITLE } from './title';

/** `other` is the buyer, the job, the carrier or the bank. */
export type Party = 'seller' | 'payee' | 'other';

/** A business's name as printed in one place. */
export interface Mention {
  name: string;
  key: string;
  cell: Cell;
  /** The name's last line, if it takes two. */
  end: Cell;
  party?: Party;
}

const PARTY_LABELS: readonly (readonly [Party, RegExp])[] = [
  [
    'payee',
    /^.{0,50}?(?:remit(?:tance| ?payments?)? ?(?:to|address)|remit(?=:)|payable ?to|(?:pay(?:ments?)?|checks?) ?to\b|payee)/i,
  ],
  [
    'seller',
    /^(?:(?:bill(?:ed)?|ship(?:ped)?|sold|invoice|received|purchased)?[ -]?from(?: ?\(?(?:sub)?contractor\)?)?|(?:sold|issued|supplied) ?by|(?:correspondence|inquiries) ?to|vendor|supplier|seller|shipper|subcontractor|producer)(?: ?name)?(?= ?:|$)/i,
  ],
  [
    'other',
    /^(?:(?:b[il1]{3}(?:ed)?|s[o0][l1i]d|sh[il1]p(?:ped)?|deliver(?:ed)?|invoiced?|charge|rented|mail|issued|credit)[ -]?t[o0]|(?:bill|ship|invoice|deliver|site|job|service)[a-z]* ?(?:address|location))/i,
  ],
  // Stacked `SOLD` and `TO` leave the first word beside the name.
  ['other', /^(?:SOLD|SHIP|BILL)(?= [A-Z]+ [A-Z])/],
  [
    'other',
    /^(?:to(?: ?\(?(?:owner|contractor)\)?)?|for|attn|attention|customer|client|buyer|purchaser|consignee|owner|(?:general ?)?contractor|lessee|renter|job(?: ?site)?|project|site|carrier|hauler|trucker|(?:ship(?:ped)? ?)?via|(?:via ?)?architect|bank|advertiser|agency|account|destination|(?:ordered|delivered|hauled|received|signed) ?by|sold|ship|bill|name|address|department|dept|salesperson|sales ?rep|prepared ?for|submitted ?to|in ?account ?with)(?: ?(?:name|info[a-z]*|details))?(?= ?:|$)/i,
  ],
];
const LEGAL_ENDING =
  /(?:[ ,]+(?:INC|LLC|L\.L\.C|LTD|LLP|LP|CO|CORP|COMPANY|CORPORATION|INCORPORATED|LIMITED)\.?)+$/i;
const NOT_A_NAME = loosely(
  /^(?:AN? )?(?:DIVISION|SUBSIDIARY|MEMBER|PART) OF|^AN?\b.* COMPANY$|SINCE \d|SERVING|LICEN[CS]E|ACCOUNTS (?:PAYABLE|RECEIVABLE)|^BRANCH|^PLANT \d|^C O\b/,
  /^(?:INV|SALES|TAX|SERVICE|RENTAL|PAGE.?|ORIGINAL|LOGO|PAID|PAST DUE|REMIT[A-Z ]*|NOTES?|COMMENTS?|CAUTION|WARNING|SIGNATURE|USA|UNITED STATES|DELIVERY|BILL|CREDIT|DO NOT PAY)$|INSTRUCTIONS|RECEIVED BY|BILLING$/,
);
const BUYERS_DESK = /^(?:attn|attention)(?!.*receivable)|accounts ?payable|^A\/P\b/i;
const TITLE_AT_EDGE =
  /^(?:invoice|credit memo) (?=\D)| (?:sales |tax )?(?:invoice|credit memo|packing (?:list|slip)|delivery ticket)$/i;

/** What two printings of a company's name share, with or without its legal form. */
export function companyKey(name: string): string {
  return toNameKey(
    name
      .replace(/([a-z]{4})(Inc|LLC)\.?$/i, '$1')
      .replace(LEGAL_ENDING, '')
      .replace(/ and /gi, ' '),
  );
}

export function hasLegalEnding(name: string): boolean {
  return LEGAL_ENDING.test(name) || /[a-z]{4}(?:inc|llc)\.?$/i.test(name);
}

/** Restores a lost space before `Inc` or `LLC`, and drops what follows it. */
function withLegalFormApart(text: string): string {
  return text
    .replace(/([a-z])(Inc|LLC|Co|Corp)\b|([A-Z]{3})(INC|LLC|CO\.)$/, '$1$3 $2$4')
    .replace(/\b((?:Inc|LLC)\.?)[ ,].*/, '$1');
}

function findCompanyName(text: string): string | undefined {
  const [first = ''] = text
    .replace(/^[\s:]+|^(?:©|\(c\)) ?(?:\d{4} )?|^.* d\/?b\/?a /i, '')
    .split(/[·•|]|,? (?=\d{2,} ?[A-Za-z]|P\.? ?O\.? ?Box)| (?:and|at) (?=[a-z])/);
  const isStreet =
    /^P\.? ?O\.? ?B[Oo]|^\d+ ?[A-Za-z].*(?:St|Rd|Dr|Ln|Ave|Way|Ct|Blvd|Pkwy|Hwy)\.?$|^\d{2,} ?[A-Z]{2}.*(?:ST|RD|DR|LN|AVE|WAY|CT)$/.test(
      first,
    );
  const isTown = /^[^,]*,[^,]*\d{5}(?:-\d{4})?$/.test(text) && !endsInTrade(first);
  const name =
    !isTown &&
    !isStreet &&
    findBusinessName(withLegalFormApart(withTradeApart(first.replace(TITLE_AT_EDGE, ''))));
  // A size, a rate or a part number is no company.
  const isItem = /%|\d[/x-]\d|\d.* .*\d/i.test(name || '') || /^\S*\d{2}\S*$/.test(first);
  if (!name || isItem || /@|www|\.com/i.test(name)) return undefined;
  const words = toPlainWords(name);
  // A label starts or ends with its word, where a name may have one in the middle.
  const isLabel = labelWordAt(name) === 0 || labelWordAt(words.replace(/.* /, '')) === 0;
  const isFormText = TITLE.test(words) || NOT_A_NAME.test(words) || (isLabel && !endsInTrade(name));
  return isFormText || (isSlogan(name) && !hasLegalEnding(name)) ? undefined : name;
}

/** The cell that a party's label points to: beside it if close, or else under it. */
function namedBy(label: Cell, isLabel: (cell: Cell) => boolean): Cell | undefined {
  const [right, under] = [findCellToRight(label), below(label)];
  const isBeside =
    right &&
    !isLabel(right) &&
    -sharedWidth(label, right) < 9 * label.height &&
    findCompanyName(right.text);
  // The label may be set in two lines, or stand left of an indented block.
  const indented = below({ ...label, right: label.right + 4 * label.height });
  const next = under && /^to:?$/i.test(under.text) ? below(under) : (indented ?? under);
  return isBeside ? right : next;
}

function secondLine({ cell, name }: Mention): Cell | undefined {
  const next = below(cell);
  const rest = next && !isAddress(next.text) && findCompanyName(next.text);
  if (
    !next ||
    !rest ||
    rest !== next.text.replace(/,$/, '') ||
    hasLegalEnding(name) ||
    /^\d/.test(rest)
  )
    return undefined;
  if (
    next.y - cell.y > 0.95 * (cell.height + next.height) ||
    toNameKey(rest).includes(toNameKey(name))
  )
    return undefined;
  const isSamePrint = Math.abs(Math.log(cell.height / next.height)) < 0.18;
  const isOpen = /(?:&|\band)$/i.test(cell.text) || rest.startsWith('&');
  const isOneWord = !name.includes(' ');
  const namesTrade = isOnlyTrade(rest) || (endsInTrade(rest) && rest.split(' ').length <= 4);
  return isOpen ||
    (!endsInTrade(name) && (isSamePrint ? isOneWord || isOnlyTrade(rest) : isOneWord && namesTrade))
    ? next
    : undefined;
}

/** Every name on the page, with the party that a label gives it. */
export function* findMentions(page: readonly Cell[]): Pausable<Mention[]> {
  const labels = new Map(
    yield* flatMapWithPauses(page, (cell) => {
      const [party, pattern] = PARTY_LABELS.find(([, label]) => label.test(cell.text)) ?? [];
      return party && pattern
        ? [[cell, { party, rest: cell.text.replace(pattern, '').replace(/^[\s:.]+/, '') }] as const]
        : [];
    }),
  );
  const parties = new Map<Cell | undefined, Party>();
  for (const [cell, { party, rest }] of labels) {
    parties.set(rest ? cell : namedBy(cell, (other) => labels.has(other)), party);
  }
  // A job's name often follows the buyer's.
  for (const [cell, party] of Array.from(parties)) {
    const next = cell && party === 'other' ? below(cell) : undefined;
    const isInBlock =
      cell &&
      next &&
      next.y - cell.y < cell.height + next.height &&
      Math.abs(next.left - cell.left) < cell.height;
    if (isInBlock && !labels.has(next) && !parties.has(next)) parties.set(next, 'other');
  }
  const joined = new Set<Cell>();
  return yield* flatMapWithPauses(page, (cell): Mention[] => {
    const name = joined.has(cell)
      ? undefined
      : findCompanyName(labels.get(cell)?.rest ?? cell.text);
    if (!name) return [];
    const mention = {
      name,
      key: companyKey(name),
      cell,
      end: cell,
      party: parties.get(cell) ?? (BUYERS_DESK.test(below(cell)?.text ?? '') ? 'other' : undefined),
    };
    const end = secondLine(mention);
    if (!end || (parties.get(end) ?? mention.party) !== mention.party || labels.has(end))
      return [mention];
    joined.add(end);
    const whole = `${name} ${end.text}`;
    return [{ ...mention, name: whole, key: companyKey(whole), end }];
  });
}
