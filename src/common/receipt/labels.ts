import { loosely, wordsOf } from './text';

export type Kind =
  | 'aside'
  | 'refund'
  | 'change'
  | 'rounding'
  | 'discount'
  | 'tip'
  | 'fee'
  | 'subtotal'
  | 'taxTotal'
  | 'tax'
  | 'finalTotal'
  | 'total'
  | 'partTotal'
  | 'due'
  | 'cash'
  | 'payment'
  | 'other';

function taxWord(pattern: RegExp): RegExp {
  const names =
    'TAX(?:ES)?|[TI1] ?A ?X\\b|GST|\\b(?:HST|PST|QST|SST|VAT|TPS|TVQ|TVA|IVA|MWST|BTW|TX)\\d?\\b';
  return new RegExp(pattern.source.replace(/TAX/g, `(?:${names})`));
}

export const CARD_NAME = loosely(
  /VISA|MASTER|AMEX|AMERICAN EXP|DISCOVER|DEBIT|CREDIT|INTERAC|EFTPOS|MAESTRO|DINERS/,
  /\b(?:MC|M C|AX|WEX)\b|VOYAGER|FLEET|(?:APPLE|GOOGLE|SAMSUNG) PAY|CONTACTLESS/,
);

/** The first match decides, so the narrower meanings come first. */
const KINDS: readonly (readonly [Kind, RegExp])[] = [
  [
    'finalTotal',
    loosely(
      /TOTAL.*AFTER|AFTER (?:ADJ|ROUND)|ROUNDED|ROUND[A-Z]* TOTAL|TOTAL.*(?:WITH|INCL[A-Z]*) TIP/,
    ),
  ],
  [
    'aside',
    loosely(
      /SAVED|SAVING|YOU SAVE|YEAR TO|\bYTD|TO DATE|LIFETIME|POINT|EARNED|SPEND|SPENT|SUGGEST|ELIGIBLE/,
      /PRE AUTH|\bHOLD\b|REMAIN|\bAVAIL|LIMIT\b|(?:NEW|PREV[A-Z]*|BEGIN[A-Z]*|END[A-Z]*|CARD|ACCOUNT|ACCT|REWARDS) BAL/,
      /TOTAL (?:QTY|QUANTITY|GALLONS|LITRES|LITERS|WEIGHT|NUMBER|\bFSA)|BALANCE (?:BEFORE|AFTER)|(?:FSA|HEALTH[A-Z]*) TOTAL/,
    ),
  ],
  ['change', loosely(/CHANGE|CASH BACK|\bCHNG|^CG$|RENDU|CAMBIO|CKGELD|BAKI/)],
  ['refund', loosely(/REFUND|RETURN (?:TOTAL|AMOUNT)|TOTAL (?:RETURN|CREDITED)|CREDITED/)],
  ['rounding', loosely(/ROUND(?:ING|\b)|\bRND|\bADJ/)],
  ['discount', loosely(/DISCOUNT|\bDISC\b|COUPON|PROMO|VOUCHER/)],
  ['tip', loosely(/\bTIPS?\b|GRATUITY|\bGRAT\b|POURBOIRE/)],
  [
    'subtotal',
    loosely(
      taxWord(
        /(?:EXCL[A-Z]*|\bEX|BEFORE|PRE|WITHOUT|\bW O|\bNON|\bNO) (?:OF )?\d* TAX|TAXABLE|TAXBL|\bTXBL|TAX EXEMPT/,
      ),
    ),
  ],
  [
    'finalTotal',
    loosely(taxWord(/(?:TOTAL|AMOUNT|AMT|DUE).*(?:INC[A-Z]*|WITH|AFTER|\bW) (?:OF )?\d* TAX/)),
  ],
  [
    'subtotal',
    loosely(/S[UL] B.?(?:TOTA|TTL|TOT\b|TT)|\bSUB$|SOUS TOTAL|ZWISCHENSUMME|\bNETTO\b|TOTAL HT\b/),
  ],
  ['taxTotal', loosely(taxWord(/TOTAL (?:SALES )?TAX|TAX TOTAL/))],
  ['tax', loosely(taxWord(/TAX(?!I\b)/))],
  ['fee', loosely(/SERV[A-Z]* CH|\bSVC|\bSRV|SURCHARGE|\bFEES?\b|DELIVERY$|FREIGHT|SHIPPING/)],
  ['cash', loosely(/CASH(?!IER)|TUNAI|EFECTIVO/)],
  ['payment', loosely(/TEND|PAID|PAYMENT|RECEIVED|CHARGED/)],
  ['finalTotal', loosely(/GRAND T|\bG TOTAL|NETT? TOTAL|FINAL TOTAL|TOTAL TTC|PAYABLE/)],
  [
    'partTotal',
    loosely(
      /(?:FUEL|MDSE|MERCH[A-Z]*|ITEMS?|FOOD|BAR|BEV[A-Z]*|PARTS|LABOR|LABOUR|GROSS|LINE|SEAT \d*) TOTAL|TOTAL (?:ITEM|GROSS|MERCH|FUEL|PARTS|LABO)/,
    ),
  ],
  ['total', loosely(/TOTA|\bOTAL\b|TOTL|\bTTL\b|^TOT$|^TL$|SUMME|GESAMT|JUMLAH/)],
  [
    'due',
    loosely(
      /\bDUE\b|AMOUNT DUE|BALANCE|^BAL$|TO PAY|PLEASE PAY|^(?:SALE |PURCHASE |NET )?(?:AMOUNT|AMT)(?: USD| RM)?$/,
    ),
  ],
  ['payment', CARD_NAME],
  ['payment', loosely(/CARD\b|^CHARGE|^SALE$|PURCHASE|ON ACCOUNT|APPROVED|X{4}/)],
];

/** What the words beside an amount say that it is. */
export function kindOf(label: string): Kind {
  const words = wordsOf(label);
  return KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
}
