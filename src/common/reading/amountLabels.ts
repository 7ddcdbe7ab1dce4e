import { CARD_NAME } from './cardWords';
import { loosely, wordsOf } from './text';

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
  /T ?A ?X|\b[IL17]AX\b|\bTXTL\b|GST|\b(?:HST|PST|RST|QST|SST|VAT|TPS|TVQ|TVH|TVA|IVA|MWST|UST|BTW|TX)(?:\d{0,2}\b|(?=TOT|INC|AM|OF))/;

/** Lets `TAX` in a pattern stand for any of its names. */
function anyTax(pattern: RegExp): RegExp {
  return new RegExp(pattern.source.replace(/\(TAX\)/g, `(?:${TAX_NAMES.source})`));
}

export const TAX_WORD = loosely(TAX_NAMES);

function rule(kind: LabelKind, ...patterns: RegExp[]): { kind: LabelKind; pattern: RegExp } {
  return { kind, pattern: loosely(...patterns.map(anyTax)) };
}

/** The first match decides, so the narrower meanings come first. */
const RULES = [
  rule(
    'finalTotal',
    /TOTAL AFTER|AFTER (?:ADJ|ROUND)|ROUNDED|ROUNDING TOTAL|TOTAL (?:WITH|INCL[A-Z]*) TIP/,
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
    /S ?[UL] [BO].?(?:TOTA|T[O0]T|TT)|SUBTOTAL|\bSUB$|\bSBTL|^NET$|\bST$|SOUS TOTAL|ZWISCHENSUMME|\bNETTO\b|TOTAL HT\b/,
  ),
  rule('taxTotal', /TOTAL (?:SALES )?(TAX)|(TAX) TOTAL/),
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
  rule('total', /TOTA|\bOTAL\b|TOTL|\bT[AO]T?AL\b|\bTTL\b|\bTOT$|^TL(?: RM)?$|SUMME|GESAMT|JUMLAH/),
  rule(
    'due',
    /\bDUE\b|AMOUNT DUE|BALANCE|^BAL$|TO PAY|PLEASE PAY/,
    /^(?:SALE |PURCHASE |NET |INVOICE )?(?:AMOUNT|AMT)(?: USD| RM)?$/,
  ),
  { kind: 'payment' as const, pattern: CARD_NAME },
  rule('payment', /PAID|PAYMENT|CARD\b|^CHARGE|^SALE\b|PURCHASE|ON ACCOUNT|APPROVED|X{4}/),
];

/** What the words beside an amount say that it is. */
export function kindOf(label: string): LabelKind {
  // `G.S.T.` is one word, and `of whichVAT` has lost a space.
  const words = wordsOf(
    label.replace(/\b([A-Z])\.(?=[A-Z]\b)/g, '$1').replace(/([a-z]{2})([A-Z]{3})/g, '$1 $2'),
  );
  return RULES.find(({ pattern }) => pattern.test(words))?.kind ?? 'other';
}
