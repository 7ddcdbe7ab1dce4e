import { CARD_NAME } from './cardWords';
import { loosely, oneEditApart, toPlainWords } from './text';

export type LabelKind =
  | 'subtotal'
  | 'discount'
  | 'fee'
  | 'tax'
  | 'taxTotal'
  | 'tip'
  | 'rounding'
  /** The total of one part of the sale, such as fuel or labour. */
  | 'partTotal'
  | 'total'
  /** A total that says that nothing more is added to it. */
  | 'finalTotal'
  /** `Total includes GST`, which may give either amount. Its size decides. */
  | 'totalOrTax'
  | 'due'
  | 'cash'
  | 'payment'
  | 'change'
  | 'refund'
  /** No part of this sale: savings, points, a card's balance, a hold, a suggested tip. */
  | 'aside'
  | 'other';

export const TOTALS: readonly LabelKind[] = ['total', 'finalTotal', 'totalOrTax', 'due'];
export const ADJUSTMENTS: readonly LabelKind[] = [
  'tax',
  'taxTotal',
  'tip',
  'fee',
  'rounding',
  'discount',
];

const TAX_NAMES =
  /T ?A ?X|\b[FIL17]AX\b(?! ?\d{3})|\b(?:TEX|TAK)\b(?! MEX)|\bTXTL\b|GST|\b(?:HST|PST|RST|QST|SST|VAT|TPS|TVQ|TVH|TVA|IVA|MWST|UST|BTW|TX)(?:\d{0,2}\b|(?=TOT|INC|AM|OF))/;

export const TAX_WORD = loosely(TAX_NAMES);

/** In the patterns, `(TAX)` stands for any of its names. */
function rule(kind: LabelKind, ...patterns: RegExp[]): { kind: LabelKind; pattern: RegExp } {
  const sources = patterns.map(({ source }) =>
    source.replace(/\(TAX\)/g, `(?:${TAX_NAMES.source})`),
  );
  return { kind, pattern: loosely(new RegExp(sources.join('|'))) };
}

/** The first match decides, so the narrower meanings come first. */
const RULES = [
  // Goods and services that are named with a label's word.
  rule(
    'other',
    /(?:OIL|QUICK|FILTER|TIRE) CHANGE|MASTER (?:LOCK|CYL|LINK)|\bADJ(?:USTABLE)? (?:WRENCH|PLIER)|(?:FLAP|SANDING|GRINDING|CUT[A-Z]*) DISC\b/,
  ),
  rule(
    'finalTotal',
    /TOTAL AFTER|AFTER (?:ADJ|ROUND)|\bROUNDED|ROUNDING TOTAL|TOTAL (?:WITH|INCL[A-Z]*) TIP/,
  ),
  rule(
    'aside',
    /SAVED|SAVING|YOU SAVE|YOU RECEIVED|YEAR TO|THIS YEAR|\bYTD|TO DATE|LIFETIME|POINTS|EARNED|SPEND|SPENT/,
    /SUGGEST|ELIGIBLE|PRE AUTH|\bHOLD\b|REMAIN|\bAVAIL|LIMIT\b|PAST DUE|REFUND VALUE|UP TO|REBATE|IF PAID|\b[FH]SA\b/,
    /(?:NEW|PREV[A-Z]*|PRIOR|BEGIN[A-Z]*|END[A-Z]*|CARD|ACCOUNT|ACCT|REWARDS) BAL/,
    /BALANCE (?:BEFORE|AFTER|FORWARD)|TOTAL (?:QTY|QUANTITY|GAL|LITRES|LITERS|WEIGHT|NUMBER|REWARD)/,
  ),
  rule('change', /(?:^|[^X])CHANGE|CASH BACK|\bCHNG|RENDU|CAMBIO|CKGELD|BAKI/),
  rule('refund', /REFUND|RETURN (?:TOTAL|AMOUNT)|TOTAL RETURN|CREDITED|^TOTAL CREDIT$/),
  rule('rounding', /\bROUNDING|^ROUND(?: AMT| OFF| UP)?$|\bRND|\bADJ/),
  rule('subtotal', /(?:BEFORE|AFTER) (?:DISC|TIP)/),
  rule('discount', /DISCOUNT|\bDISC\b|COUPON|PROMO|VOUCHER/),
  rule('tip', /(?:^|[^I] )TIPS?(?: \d|$| AM| ADDED)|GRATUITY|\bGRAT\b|POURBOIRE/),
  rule('totalOrTax', /TOTAL INCL[A-Z]* (?:OF )?[\d ]*(TAX)/),
  rule('tax', /INCLUDES [\d ]*(TAX)|(TAX)[\d ]* INCLUDED IN/),
  rule(
    'subtotal',
    /(?:EXCL(?!SE)[A-Z]*|\bEX|BEFORE|PRE|WITHOUT|\bW O|\bNON|\bNO) (?:OF )?\d* (TAX)/,
    /TAXABLE|TAXBL|\bTXBL|TOTAL (TAX) EXCL/,
  ),
  rule('aside', /EXEMPT (?:AM|SALE|TOTAL)|TOTAL EXEMPT/),
  rule(
    'finalTotal',
    /(?:T[AO]TAL|AMOUNT|AMT|DUE|SUB|SBTL).*(?:INC[A-Z]*|WITH|\bW) (?:OF )?\d* (TAX)/,
    /TOTAL (TAX) INC/,
  ),
  rule(
    'subtotal',
    /S ?[UL] [BO68].?(?:TOTA|T[O0]T|TT)|SUBTOTAL|\bSUB$|\bSBTL|^NET$|\bST$|SOUS TOTAL|ZWISCHENSUMME|\bNETTO\b|TOTAL HT\b/,
  ),
  rule('taxTotal', /TOTAL (?:SALES )?(TAX)|(TAX) TOTAL/),
  // The brackets keep `loosely` from matching `TAX 1`.
  rule('other', /TAX[I]\b/),
  rule('tax', /(TAX)/),
  rule('payment', /LESS DEPOSIT|DEPOSIT (?:PAID|APPLIED|RECEIVED)/),
  rule(
    'fee',
    /SERV[A-Z]* CH|\bSVC|\bSRV|SURCH|\bFEES?\b|DELIVERY$|FREIGHT|SHIPPING|NON CASH|DEPOSIT|\bCRV\b|DONATION/,
  ),
  rule('cash', /CASH(?:\b|TEND|RECE|PA|\d)|TUNAI|EFECTIVO/),
  rule('payment', /\bTEND\b|TENDER(?:ED)?\b|TOTAL PAYMENTS|RECEIVED/),
  rule('finalTotal', /GRAND T|\bG TOTAL|NETT? TOTAL|FINAL TOTAL|TOTAL (?:TTC|CHARGED)|PAYABLE/),
  rule(
    'partTotal',
    /(?:FUEL|GOODS|MDSE|MERCH[A-Z]*|ITEMS?|FOOD|BAR|BEV[A-Z]*|PARTS|LABOU?R|GROSS|LINE|PAGE|SEAT \d*) TOTAL/,
    /TOTAL (?:ITEM|GROSS|MERCH|FUEL|PARTS|LABO)|FUEL SALE/,
  ),
  rule('total', /TOTA|TOTL|\bTTL\b|\bTOT$|^TL(?: RM)?$|SUMME|GESAMT|JUMLAH/),
  rule(
    'due',
    /\bDUE\b|AMOUNT DUE|BALANCE|^BAL$|TO PAY|PLEASE PAY/,
    /^(?:SALE |PURCHASE |NET |INVOICE )?(?:AMOUNT|AMT)(?: USD| RM)?$/,
  ),
  { kind: 'payment' as const, pattern: CARD_NAME },
  rule('payment', /PAID|PAYMENT|CARD\b|^CHARGE|^SALE\b|PURCHASE|ON ACCOUNT|APPROVED|X{4}/),
];

// Engines drop spaces, so a label may run into these words. The rules also leave off these endings.
const NEIGHBOURS =
  'TOTAL|TOT|SUB|SALES?|TAX|AMOUNT|AMT|DUE|CARD|CASH|TEND|PAID|PAY|CHARGE|CREDIT|DEBIT|VISA|BAL|ITEMS?|NET|YOUR?|INCL?|EXCL?|RM|USD|GST|VAT|RATE|ADJ|ROUND|PURCHASE|ORDER|CHECK|GRAND|TODAY|SUMMARY|GIFT|X{2}';
const BEFORE_LABEL = loosely(
  new RegExp(
    `(?:${NEIGHBOURS}|STATE|CITY|COUNTY|LOCAL|FOOD|MEALS?|LIQUOR|ROOM|SERVICE|FUEL|STORE|OUT|IVE|OF|ADD|^CA|^US|^N[YJ]|^TX)$`,
  ),
);
const AFTER_LABEL = loosely(
  new RegExp(
    `^(?:${NEIGHBOURS}|(?:U?ST)?MENT|UST|[AE]NCE|L?UD|L?US|ED|ING|ARGE|OUNT|O?TAL|RESS|TION|ORI|ABLE|ER$|ES$|ON$|OF|IN$|FOR|HANDISE|TRES|LONS|OR$|UR$)`,
  ),
);

/** No other word on a bill is one letter away from these. */
const MAIN_LABELS = ['TOTAL', 'SUBTOTAL', 'BALANCE'];

/** Whether a label is more than a piece of some other word, as `GST` is of `TUNGSTEN`. */
function isWholeWords(match: RegExpExecArray | null): boolean {
  if (!match) return false;
  const [label, words, end] = [match[0], match.input, match.index + match[0].length];
  const [before = ''] = (/^[A-Z]/.test(label) && /[A-Z]*$/.exec(words.slice(0, match.index))) || [];
  const [after = ''] = (/[A-Z]$/.test(label) && /^[A-Z]*/.exec(words.slice(end))) || [];
  // One letter is a stray mark, and no word but a label ends in `TOTAL`.
  const opens = before.length <= 1 || BEFORE_LABEL.test(before) || /^TOTA/.test(label);
  return opens && (after.length <= 1 || AFTER_LABEL.test(after));
}

/** What the words beside an amount say that it is. */
export function classifyLabel(label: string): LabelKind {
  // `G.S.T.` is one word, and `of whichVAT` has lost a space.
  const words = toPlainWords(
    label.replace(/\b([A-Z])\.(?=[A-Z]\b)/g, '$1').replace(/([a-z]{2})([A-Z]{3})/g, '$1 $2'),
  ).replace(
    /\w{4,9}/g,
    (word) =>
      MAIN_LABELS.find((meant) => !word.includes(meant) && oneEditApart(meant, word)) ?? word,
  );
  return RULES.find(({ pattern }) => isWholeWords(pattern.exec(words)))?.kind ?? 'other';
}
