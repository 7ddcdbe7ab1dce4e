import { printedPage } from '../../../../test/receipts/printedPage';
import { TODAY } from '../../../../test/receipts/samples';
import { readReceipt } from '../../../../test/receipts/readReceipt';
import { showsCardNumber } from '..';

/** Rows are parted by `|`. */
const page = (rows, photo?) => printedPage(rows.replaceAll('|', '\n'), photo);
const read = (rows, locale = 'en-US', today = TODAY) =>
  readReceipt([page(rows)], { locale, today });

describe('date', () => {
  it.each([
    '12/28/2026',
    '12-28-26',
    '2026-12-28T09:15',
    '28.12.2026',
    'Dec 28, 2026',
    'December 28th 2026',
    '28 DEC 26',
    '28Dec2026',
    "Dec28'2609:15AM",
    'MON DEC 28 09:15:00 2026',
    '12/28/202609:15',
    '12/28/2609:15',
    '12/2872026',
    'Dec2826 09:15',
    '28.12,2026',
    'Due date  Invoice date|01/04/27  12/28/26',
    'Printed 01/04/27 10:00|Sale date 12/28/26',
    '12/28/26|Promo runs 01/01/27 to 01/05/27 11:59 PM',
    'DATE 12/28/2O26',
    '12 / 28 / 26',
    'Date 12/28/26|Return by 01/02/27',
    'Offer expires|01/02/27|12/28/26',
    'Member since 03/04/26|12/28/26',
    'Drive Thru 12/28/26 9:15',
    'Returns accepted through 01/04/27|12/28/26',
    'Exchanges within 30 days|12/28/26 09:15',
    'Arrival 12/26/26 17:10|Departure 12/28/26',
    'Arrival 12/26/26     Departure 12/28/26|12/26/26 Room  90.00',
    'In: 12/26/26 05:12|Out: 12/28/26 21:40',
    'Rental out 12/01/26 08:00|Invoice date 12/28/26',
    'Order date 12/28/26',
    'l2/28/26',
    '28 déc. 2026',
    '28. Dezember 2026',
  ])('is found in %s', (rows) => {
    expect(read(rows).date).toBe('2026-12-28');
  });

  it.each([
    ['en-US', '2026-03-04'],
    ['es-US', '2026-03-04'],
    ['en', '2026-03-04'],
    ['en-GB', '2026-04-03'],
    ['en_AU', '2026-04-03'],
    ['fr-CA', '2026-04-03'],
    ['de', '2026-04-03'],
    ['zh-Hans-US', '2026-03-04'],
  ])('follows the order of %s', (locale, day) => {
    expect(read('03/04/2026', locale).date).toBe(day);
  });

  it('is not turned round in the US to make it recent', () => {
    expect(read('01/12/2026 10:00').date).toBe('2026-01-12');
  });

  it('is read month first abroad if day first would be in the future', () => {
    expect(read('01/04/2027', 'en-GB').date).toBe('2027-01-04');
  });

  it.each([
    '01/06/2027 10:00',
    '01/04/2026 10:00',
    '02/30/2026',
    'Expires 12/31/26',
    '11/20/2025 10:00|02/18/2026',
    'Tel 12-28-2655',
    'SKU 4412-12-26-01',
    '12 DECKING  26.50',
  ])('is left out of %s', (rows) => {
    expect(read(rows).date).toBeUndefined();
  });
});

describe('total', () => {
  it.each([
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
    'Fare  40.00|GR.TOT.  42.50',
    'Total  42.50|+ 2%: (Tip 0.85 Total 43.35)|+ 3%: (Tip 1.28 Total 43.78)',
    'Total  42.50|Less deposit  -30.00|Balance  12.50',
    'RETURN|Valve  10.00-|SALE|Pump  52.50|Total  42.50',
    'Rope  42.50|Tarp  9.00|VOID|Tarp  -9.00|Total  42.50',
    'Room  40.00|Tax  2.50|12/28/26 VS *4821  (42.50)|Balance  0.00',
    'Room  40.00  40.00|Tax  2.50  42.50|Visa  (42.50)  0.00',
    'Goods total     VAT total     Invoice total|40.00           2.50          42.50',
  ])('is found in %s', (rows) => {
    expect(read(rows).total).toBe('42.50');
  });

  it.each(['$1,234.50', '1.234,50', '1 234,50 €', "1'234.50", '1234.50', '$1, 234.50', '$l234.50'])(
    'may be printed %s',
    (amount) => {
      expect(read(`Total  ${amount}`).total).toBe('1234.50');
    },
  );

  it.each([
    'Hammer  12.99|Nails  4.50',
    'Subtotal  40.00|Tax  2.50',
    'Total gallons  12.345',
    'Amount  40.00|Tax  2.50',
    'Tendered  50.00|Change  7.50',
    'Subtotal  40.00|Total  2.50',
    'PRE-AUTH AMOUNT  100.00',
    'Pre-authorization|Total  100.00',
    'Cash  50.00',
    'Acme Parking|12/28/26|$42.50',
    'Bolts  3.00|Total  42.50',
    'Total  42.50|DECLINED',
    'VOID SALE|Total  42.50',
    'Total  42.50|*** TRANSACTION VOIDED ***',
  ])('is left out of %s', (rows) => {
    expect(read(rows).total).toBeUndefined();
  });

  it.each([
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
  ])('is a refund in %s', (rows) => {
    expect(read(rows)).toMatchObject({ total: '42.50', credit: true });
  });

  it.each([-1, 1])('is found where the amounts sit %i rows off their labels', (sag) => {
    const rows =
      'Soup         10.00|Steak        30.00|Subtotal     40.00|Tax           2.50|Total        42.50|Cash         50.00';
    expect(readReceipt([page(rows, { sag })], { locale: 'en-US', today: TODAY })).toMatchObject({
      total: '42.50',
      tax: '2.50',
    });
  });

  it('is the last one where each page carries a running total', () => {
    const pages = ['Pipe  20.00|Page total  20.00', 'Valve  20.00|Tax  2.50|Total  42.50'].map(
      (rows) => page(rows),
    );
    expect(readReceipt(pages, { locale: 'en-US', today: TODAY }).total).toBe('42.50');
  });
});

describe('tax', () => {
  it.each([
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
  ])('is found in %s', (rows) => {
    expect(read(`Subtotal  40.00|${rows}|Total  42.50`).tax).toBe('2.50');
  });

  it.each([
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
  ])('is found in %s', (rows) => {
    expect(read(rows).tax).toBe('2.50');
  });

  it.each([
    'Subtotal  42.50|Total  42.50',
    'Subtotal  40.00|Tip  2.50|Total  42.50',
    'Subtotal  40.00|Delivery fee  2.50|Total  42.50',
    'Subtotal  40.00|Bottle deposit  2.50|Total  42.50',
    'Tax  50.00|Total  42.50',
    'Taxi fare  5.00|Total  42.50',
  ])('is left out of %s', (rows) => {
    expect(read(rows).tax).toBeUndefined();
  });
});

describe('last4', () => {
  it.each([
    '************4821',
    'XXXX-XXXX-XXXX-4821',
    'xxxx xxxxxx x4821',
    '############4821',
    'VISA •••• 4821',
    'Visa ...4821',
    'VISA *4821',
    'Visa - 4821',
    'Card ending in 4821',
    'Last 4: 4821',
    'Card #: 4821',
    '411111******4821',
    'AMEX ***********14821',
    'Account: ********48 21 C',
    'VISA 4821  42.50',
    'M/C ****4821',
    'US DEBIT  **** 4821',
    'Chase Visa (4821)',
    'Member ******1111|VISA ******4821',
    'Rewards card|************1111|Total  5.00|Debit|************4821',
    'VISA ************4821|AUTH CODE 1234',
    'XXXXXXXXXXXX4821 12/28',
    'Debit|************4821|Remaining balance 12.00',
    '*4821 VISA CHARGE  42.50',
    'CARD ............4821',
    'Card #: XXXXXXXXXXXX4821/XXXX',
    'Paid: Visa/4821',
    'VS *4821',
    'FLEET *4821',
    'VISA ************1111|DECLINED|Try again|DEBIT ************4821',
  ])('is found in %s', (rows) => {
    expect(read(rows).last4).toBe('4821');
  });

  it.each([
    'Loyalty card ************4821',
    'GIFT CARD|XXXXXXXXXXXX4821',
    'XXXXXXXXXXXX4821|Remaining balance 12.00',
    'Merchant ID ********4821',
    'Auth code 4821',
    'VISA  4821.00',
    'Order #4821',
    '**** 4821 ****',
    'Phone ***-***-4821',
    'VISA ************482',
    'STORE CREDIT ************4821',
    'VISA|Seq ###4821567',
    'Account XXXX-4821-7',
    'Cash  20.00|MYACME ACCT *********4821',
    'Charged to store account  42.50|ACCT ****4821',
    'XXXXXXXXXXXX4821|Subtotal  5.00|Tax  0.40|Total  5.40|Acme Card x4821 New balance 18.56',
  ])('is left out of %s', (rows) => {
    expect(read(rows).last4).toBeUndefined();
  });
});

describe('merchant', () => {
  it.each([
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
  ])('is found in %s', (rows) => {
    expect(read(rows).merchant).toBe('Acme Lumber');
  });

  it.each([
    'Check Point Auto Parts',
    'Total Tool Supply',
    '84 Timber',
    '4th Street Market',
    '7-Twelve',
    'A1 Rentals',
    'Time Saver Market',
    'Hours Glass Co',
  ])('may be called %s', (name) => {
    expect(read(`${name}|12 Oak St`).merchant).toBe(name);
  });

  it.each([
    ['Bay Bridge Toll Plaza|Lane 12|Mon Dec 28 2026 07:14', 'Bay Bridge Toll Plaza'],
    ['The Bolt Store #4412', 'The Bolt Store'],
    ['J&K|Mill Causeway 0117 555 0101', 'J&K'],
    ["General Plumbing Supply|Smith's Corner|12 Oak St", 'General Plumbing Supply'],
    ['Acme Subs|Restaurant #104412|12 Oak St', 'Acme Subs'],
    ['ACME BR0S. PAVlNG|12 Oak St', 'ACME BROS. PAVING'],
  ])('is read from %s as %s', (rows, name) => {
    expect(read(rows).merchant).toBe(name);
  });

  it.each([
    'SALES RECEIPT|12 Oak St|Dayton, OH 45402',
    'Total  5.00|facebook.com/acme',
    'Open daily:*|12 Oak St',
    'Hammer  12.99|Nails  4.50',
  ])('is left out of %s', (rows) => {
    expect(read(rows).merchant).toBeUndefined();
  });
});

describe('showsCardNumber', () => {
  it.each([
    '4111 1111 1111 1111',
    '4111  1111  1111  1111',
    'VISA 4111111111111111 12/28',
    'Acct #|5555555555554444',
    'Card: 3782 822463 10005',
    '4111111111111111',
    '4111-1111-1111-1111',
    '4111/1111/1111/1111',
    'STORE COPY FOR MERCHANT USE|6011 1111 1111 1117',
    'CUSTOMER RECEIPT|4111 1111 1111 1111',
    'TRANSTYPE:PURCHASE|378282246310005',
    'PAN 5555555555554444 SEQ 17',
    'REF 17 CARD 5555555555554444',
    '411111111111111109/29',
  ])('sees %s', (rows) => {
    expect(showsCardNumber(page(rows))).toBe(true);
  });

  // The long numbers here pass the check digit, as one in ten does.
  it.each([
    'VISA ************1111',
    '4111111111111112',
    'Trans ID 4111111111111111',
    'Ref #|378282246310005',
    '4222222222222  HAMMER  12.99',
    'Merchant No. 4111111111111111',
    'Tel 41111111, 11111111',
    'Gift card 6011111111111117',
    'Survey code 4111 1111 1111 1111',
    'VISA|4222222222222',
  ])('is not alarmed by %s', (rows) => {
    expect(showsCardNumber(page(rows))).toBe(false);
  });
});

describe('faults that engines and printers make', () => {
  it.each([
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
  ])('takes the total of %s as %s', (rows, total) => {
    expect(read(rows).total).toBe(total);
  });

  it.each(['TUNGSTEN', 'KINGSTON', 'SYNTAX', 'SUSPENDERS', 'GROUNDED PLUG', 'OIL CHANGE'])(
    'finds no label inside %s',
    (item) => {
      expect(read(`Saw  88.00|${item}  12.00|Total  100.00`)).toEqual({ total: '100.00' });
    },
  );

  it('takes no pallet for a company', () => {
    expect(read('ACME SUPPLY INC|CONCRETE MIX 1 PLT|Total  5.00').merchant).toBe('ACME SUPPLY INC');
  });

  it.each([
    ['en-GB', '1st of December, 2026'],
    ['en-US', 'December the 1st, 2026'],
    ['fr-FR', 'le 1er décembre 2026'],
    ['de-DE', 'den 1. Dezember 2026'],
    ['es-MX', '1 de diciembre de 2026'],
    ['es-ES', '1º de diciembre del 2026'],
  ])('reads a long date in %s: %s', (locale, date) => {
    expect(read(date, locale).date).toBe('2026-12-01');
  });

  it('counts a row once where the pieces of a long receipt overlap', () => {
    const pieces = [
      page('Subtotal  40.00|Tax  2.50'),
      { ...page('Tax  2.50|Total  42.50'), continues: true },
    ];
    expect(readReceipt(pieces, { locale: 'en-US', today: TODAY })).toEqual({
      total: '42.50',
      tax: '2.50',
    });
  });
});

describe('a merchant that the engine is unsure of', () => {
  const merchantOf = (rows: string) => {
    const lines = page(rows).lines.map((line, at) => ({
      ...line,
      leastConfidence: at ? 0.95 : 0.3,
    }));
    return readReceipt([{ lines }], { locale: 'en-US', today: TODAY }).merchant;
  };

  it.each([
    ['Pel1arn Hxrdware|12 Mill Rd|Total  5.00', undefined],
    ['Pxlarn|12 Mill Rd|Total  5.00|www.talktopellam.com', undefined],
    ['Pelham|12 Mill Rd|Total  5.00|****0441  PELLAM CLUB', 'Pellam'],
    ['Pellam Hardware|12 Mill Rd|Total  5.00|www.pellamhardware.com', 'Pellam Hardware'],
    ['Pellan Hardware|12 Mill Rd|Total  5.00|PELLAM HARDWARE CLUB', 'Pellam Hardware'],
    [
      'Pxlarn|12 Mill Rd|Total  5.00|Pellam Hardware reserves the right to limit returns',
      'Pellam Hardware',
    ],
  ])('in %s is %s', (rows, merchant) => {
    expect(merchantOf(rows)).toBe(merchant);
  });
});
