// Invented receipts of a few rows, parted by `|`. They are tests, and the weights are fitted to them too.

/** The total of each is 42.50. */
export const TOTAL_WORDINGS = [
  'TOTAL  42.50',
  'T0TAL  $ 42 .50',
  'Tota1  42,50',
  'T O T A L  42.5O',
  'TOTAL  ￥42．50',
  'Total - $42.50',
  'TOTAL.......42.50',
  'Amount: USD 42.50',
  'TOTAL|$42.50',
  '42.50  TOTAL',
  'Total  42.50|Total savings  60.00',
  'TOTAL ITEMS 3|Balance due  42.50',
  'Total  42.52|Rounding  -0.02|Cash  42.50',
  'Total  50.00|Discount  7.50|Total  42.50',
  'Cash  50.00|Change  7.50|Total  42.50',
  'Total  42.50|Cash back  20.00|Debit  62.50',
  'Subtotal  40.00|Tax  2.50|Total  842.50',
  'Subtotal  40.00|Tax  2.50|Total  42.60|Visa  42.50',
  'Subtotal  40.00|Tax  2.50|#@!  42.50',
  'Total  42.50|Visa  -42.50',
  'Total  42.50|Tip 18%  7.65|Total  50.15|Tip 20%  8.50|Total  51.00',
  'Total  42.50|Tip  3.00  3.60  4.00|Total  45.50  46.10  46.50',
  'Subtotal  Tax  Total|40.00  2.50  42.50',
  'Total  42.50|Gift card  10.00|Amount due  32.50|Visa  32.50',
  'Saw  42.50|MAX REFUND VALUE $42.50|Total  42.50',
  'Subtotal  42.50|Cash  42.50',
  'Cash total  41.00|Card total  42.50|Visa  42.50',
  'Authorized  $125.00|12.883 GAL @ 3.299|Diesel  $42.50',
  'Net total  40.00|VAT  2.50|Paid  42.50',
  'Total cereal  4.00|Milk  3.00|Rope  13.00|Tarp  20.00|Tax  2.50|Balance  42.50',
  'Total  42.50|No exchange or|refund',
  'Total  42.50|Add a tip|15%  6.38  48.88|20%  8.50  51.00',
  'Total  42.50|Tip  Total|[ ] 18%  7.65  50.15',
  'Subtotal  34.00|Tax  2.38|18% Gratuity  6.12|Total  42.50',
  'Total  42.50|Total purchases this year  910.00',
  'Core return  -10.00|Total  42.50',
  'TOTAL DEBIT PURCHASE  42.50',
  'Total  42.50|Cash  50.00|Change  7.50',
  'Pipe  20.00|Page total  20.00|Valve  20.00|Tax  2.50|Total  42.50',
  'Subtotal  40.00|Tax  2.50|Total  42 50',
  'Totol  42.50',
  'Rope|Tape  32.00|Subtotal  8.00|Tax|Total  40.00|2.50|$42.50|42.50',
  'Total  42.50|Tender  50.00',
  'Pipe  20.00|Valve  20.00|Tape  3.00|Total  42.50|VISA 4111 1111 1111 1111',
  'Fare  40.00|GR.TOT.  42.50',
  'Total  42.50|+ 2%: (Tip 0.85 Total 43.35)|+ 3%: (Tip 1.28 Total 43.78)',
  'Total  42.50|Less deposit  -30.00|Balance  12.50',
  'RETURN|Valve  10.00-|SALE|Pump  52.50|Total  42.50',
  'Rope  42.50|Tarp  9.00|VOID|Tarp  -9.00|Total  42.50',
  'Room  40.00|Tax  2.50|12/28/26 VS *4821  (42.50)|Balance  0.00',
  'Room  40.00  40.00|Tax  2.50  42.50|Visa  (42.50)  0.00',
  'Goods total     VAT total     Invoice total|40.00           2.50          42.50',
];

/** None of these shows a total that can be trusted. */
export const WITHOUT_TOTAL = [
  'Hammer  12.99|Nails  4.50',
  'Subtotal  40.00|Tax  2.50',
  'Total gallons  12.345',
  'Amount  40.00|Tax  2.50',
  'Tendered  50.00|Change  7.50',
  'Subtotal  40.00|Total  2.50',
  'PRE-AUTH AMOUNT  100.00',
  'Cash  50.00',
  'Acme Parking|12/28/26|$42.50',
  'Bolts  3.00|Total  42.50',
];

/** Each is a refund of 42.50. */
export const REFUND_WORDINGS = [
  'REFUND - CUSTOMER COPY|Total  42.50',
  'TOTAL  42.50-',
  'TOTAL  ($42.50)',
  'TOTAL  42.50 CR',
  'TOTAL  $-42.50',
  '*** REFUND ***|Total  42.50',
  'Total refund  42.50',
  'Total  42.50|Trans type: Refund',
  'CREDIT MEMO 5512|Total  42.50',
  'Total  42.50|Refunded to Visa  42.50',
  'Subtotal  -40.00|Tax  -2.50|Visa  -42.50',
  'Acme Lumber       CREDIT MEMO|Total  42.50',
  'RETURN|SALE|Pump  42.50|Total  42.50',
];

/** Rows with a fault of the engine or the printer, and their total. */
export const MISREAD_TOTALS: [string, string | undefined][] = [
  ['Subtotal  1 200.00|VAT 15%  180.00|Total  1 380.00', '1380.00'],
  ['Total  $12 480.50', '12480.50'],
  ['Saw  380.00|Total 1 380.00|Cash  400.00|Change  20.00', '380.00'],
  ['Subtotal  $40.00|Tax  $2.50|Total  542.50|Visa  542.50', '42.50'],
  ['Subtotal  540.00|Tax  52.50|Total  542.50', '42.50'],
  ['Total  542.50|Visa  $42.50', '42.50'],
  ['Subtotal  540.00|Tax  2.50|Total  542.50', '542.50'],
  ['Saw  $30.00|Blade  $10.00|Total  542.50', undefined],
  ['Subtotal  40.00|Tax  2.50|Total  47.50', undefined],
  ['Saw  30.00|Blade  10.00|Subtotal|Total  801.36', undefined],
];

/** The merchant of each is Acme Lumber. */
export const MERCHANT_WORDINGS = [
  'Acme Lumber|12 Oak St',
  '*** Acme Lumber ***',
  'Welcome to Acme Lumber!',
  'CUSTOMER COPY|Acme Lumber #204',
  'Acme|Lumber|12 Oak St',
  'Acme Lumber Store 204',
  'Acme Lumber 0004412',
  'Acme Lumber - Northgate',
  'Acme Lumber|QUALITY TOOLS AT VERY LOW PRICES|12 Oak St',
  'Lumber|Acme Lumber|12 Oak St',
  'Acme Lumber|Best Boards. Best Prices.|12 Oak St',
  'Acme Lumber Phone 555-555-0100',
  'Acme Lumber|Tell us how we did',
  '12 Oak St|Total  5.00|Thank you for shopping at Acme Lumber',
  'Acme Lumber|Northgate Mall|12 Oak St',
  'Acme Lumber  01/04/27',
  'Acme Lumber3120',
  'Acme Lumber|Store #104|12 Oak St',
  'See back of receipt|(Diganos en Espanol)|Acme Lumber|12 Oak St',
  'OrderNumber|47|Acme Lumber|12 Oak St',
  'Acme Lumber|12 Oak St|Next to Walmart|Total  5.00',
  'Acme Lumber|12 Oak St|Sherwin-Williams|Primer  5.00|Total  5.00',
];

/** Names that look like something else, such as a label or a chain's name. */
export const ODD_NAMES = [
  'Check Point Auto Parts',
  'Total Tool Supply',
  '84 Timber',
  '4th Street Market',
  '7-Twelve',
  'A1 Rentals',
  'Time Saver Market',
  'Hours Glass Co',
  'Shell Creek Hardware',
  'Target Plumbing Supply',
  'Pilot Point Lumber',
  "Wendy's Flower Shop",
  "Lendy's",
  'Hose Depot',
  'Taco Bella',
  'Subway Tile Outlet',
  'Super B Foods',
  'Harbor Shell',
];

/** Rows, and their merchant. */
export const OTHER_MERCHANTS: [string, string | undefined][] = [
  ['Bay Bridge Toll Plaza|Lane 12|Mon Dec 28 2026 07:14', 'Bay Bridge Toll Plaza'],
  ['The Bolt Store #4412', 'The Bolt Store'],
  ['J&K|Mill Causeway 0117 555 0101', 'J&K'],
  ["General Plumbing Supply|Smith's Corner|12 Oak St", 'General Plumbing Supply'],
  ['Acme Subs|Restaurant #104412|12 Oak St', 'Acme Subs'],
  ['ACME BR0S. PAVlNG|12 Oak St', 'ACME BROS. PAVING'],
  ['FLVE GUYS|12 Oak St', 'Five Guys'],
  ["Nendy's|12 Oak St", "Wendy's"],
  ['OulkTrlp|12 Oak St', 'QuikTrip'],
  ['12 Oak St|Total  5.00|THANK YOU FOR|CHOOSING CHEVRON', 'Chevron'],
  ["LOWE'S|12 Oak St", "LOWE'S"],
  ['12 Oak St|Total  5.00|Tell us at www.tellsubway.com', 'Subway'],
  ['Save money. Live better.|12 Oak St|Total  5.00|survey.walmart.com', 'Walmart'],
  [
    'How doers|get more done.|12 Oak St|Total  5.00|THE HOME DEPOT RESERVES THE RIGHT TO',
    'THE HOME DEPOT',
  ],
];

/** None of these names its merchant. */
export const WITHOUT_MERCHANT = [
  'SALES RECEIPT|12 Oak St|Dayton, OH 45402',
  'Total  5.00|facebook.com/acme',
  'Open daily:*|12 Oak St',
  'REGULAR CA PUMP# 5|Total  5.00',
  '12 Oak St|Cashier: Jared|Total  5.00',
  'Table 4|Guests 2|Caesar Salad|Total  5.00',
  '12 Oak St|Starbucks Mocha  3.00|Total  3.00|Apple Pay|American Express',
  'Hammer  12.99|Nails  4.50',
];

/** Rows whose first the engine is unsure of, and their merchant. */
export const DOUBTFUL_LOGOS: [string, string | undefined][] = [
  ['Pel1arn Hxrdware|12 Mill Rd|Total  5.00', undefined],
  ['Costco EWH0LESALE|Dayton #1043|12 Mill Rd', 'Costco Wholesale'],
  ['Walmart ixk|Save money. Live better.|12 Mill Rd', 'Walmart'],
  ['FLVE GUYS BRGRS|12 Mill Rd', 'Five Guys'],
  ['Roger|12 Mill Rd', undefined],
  ['eHcx|Pellam Hardware|12 Mill Rd', 'Pellam Hardware'],
  ['Oxrrel|Blue Heron|12 Mill Rd', 'Blue Heron'],
  ['Pxlarn|12 Mill Rd|Total  5.00|www.talktopellam.com', undefined],
  ['Pelham|12 Mill Rd|Total  5.00|****0441  PELLAM CLUB', 'Pellam'],
  ['Pellam Hardware|12 Mill Rd|Total  5.00|www.pellamhardware.com', 'Pellam Hardware'],
  ['Pellan Hardware|12 Mill Rd|Total  5.00|PELLAM HARDWARE CLUB', 'Pellam Hardware'],
  [
    'Pxlarn|12 Mill Rd|Total  5.00|Pellam Hardware reserves the right to limit returns',
    'Pellam Hardware',
  ],
];

/** The tax of each is 2.50. */
export const TAX_WORDINGS = [
  ...[
    'Tax 6.25%  2.50',
    'T = OH TAX 6.2500 on $40.00  $2.50',
    'State tax  2.00|County tax  .50',
    'Tax 1  1.25|Tax 2  1.25',
    'State tax  2.00|City tax  0.50|Total tax  2.50',
    'OH 6.25%  2.50',
    'Taxable  40.00|Tax  2.50',
    'Sales tax  52.50',
    'Tax  2.',
    'Tax  2.50|Tax ID 12.34',
    'State tax  2.00|County 1.25%  0.50',
    'Sales tax  2.00|Excise tax  0.50',
    'GST  1.00|RST  1.50',
    'Sales tax 0.60  2.50',
  ].map((rows) => `Subtotal  40.00|${rows}|Total  42.50`),
  'Total  42.50|Total includes GST of  2.50',
  'Total  42.50|Incl. VAT  2.50',
  'Total  42.50|2.50 VAT 6.25%  42.50',
  'Room  20.00|Tax  1.25|Room  20.00|Tax  1.25|Visa  42.50',
  'Tax  2.50|Total  42.50|Tax  2.50|Total  42.50',
  'Rate  20.00|Room  20.00|Tax  1.25|Room  20.00|Tax  1.25|Visa  42.50',
  'Total  42.50|V.A.T.  2.50',
  'Total  42.50|of whichVAT  2.50',
  'Total  42.50|VAT20%  2.50',
  'Total  42.50|HSTTOTAL  2.50',
  'Merchandise Taxable     Tax %     Tax      Total|40.00       40.00       6.25      2.50     42.50',
];

/** None of these shows a tax. */
export const WITHOUT_TAX = [
  'Subtotal  42.50|Total  42.50',
  'Subtotal  40.00|Tip  2.50|Total  42.50',
  'Subtotal  40.00|Delivery fee  2.50|Total  42.50',
  'Subtotal  40.00|Bottle deposit  2.50|Total  42.50',
  'Tax  50.00|Total  42.50',
  'Taxi fare  5.00|Total  42.50',
];
