import { doubtLogo, printedRows as page } from '../../../../test/receipts/printedPage';
import { TODAY } from '../../../../test/receipts/samples';
import { readReceipt } from '../../../../test/receipts/readReceipt';
import {
  DOUBTFUL_LOGOS,
  MERCHANT_WORDINGS,
  MISREAD_TOTALS,
  ODD_NAMES,
  OTHER_MERCHANTS,
  REFUND_WORDINGS,
  TAX_WORDINGS,
  TOTAL_WORDINGS,
  WITHOUT_MERCHANT,
  WITHOUT_TAX,
  WITHOUT_TOTAL,
} from '../../../../test/receipts/wordings';
import { showsCardNumber } from '..';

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
  it.each(TOTAL_WORDINGS)('is found in %s', (rows) => {
    expect(read(rows).total).toBe('42.50');
  });

  it.each(['$1,234.50', '1.234,50', '1 234,50 €', "1'234.50", '1234.50', '$1, 234.50', '$l234.50'])(
    'may be printed %s',
    (amount) => {
      expect(read(`Total  ${amount}`).total).toBe('1234.50');
    },
  );

  it.each([
    ...WITHOUT_TOTAL,
    'Pre-authorization|Total  100.00',
    'Total  42.50|DECLINED',
    'VOID SALE|Total  42.50',
    'Total  42.50|*** TRANSACTION VOIDED ***',
  ])('is left out of %s', (rows) => {
    expect(read(rows).total).toBeUndefined();
  });

  it.each(REFUND_WORDINGS)('is a refund in %s', (rows) => {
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

  it('is not the subtotal that lies beside its label, two rows down', () => {
    const rows =
      'Rope|Tape|Subtotal  28.00|Tax  12.00|Total  40.00|Cash  2.50|Change  42.50|50.00|7.50';
    expect(read(rows).total).not.toBe('40.00');
    expect(read(rows).tax).not.toBe('12.00');
  });

  it('is the last one where each page carries a running total', () => {
    const pages = ['Pipe  20.00|Page total  20.00', 'Valve  20.00|Tax  2.50|Total  42.50'].map(
      (rows) => page(rows),
    );
    expect(readReceipt(pages, { locale: 'en-US', today: TODAY }).total).toBe('42.50');
  });
});

describe('tax', () => {
  it.each(TAX_WORDINGS)('is found in %s', (rows) => {
    expect(read(rows).tax).toBe('2.50');
  });

  it.each([
    ...WITHOUT_TAX,
    'Rope  30.00|Tape  4.00|Tax  6.00|2.50|Total  42.50|Visa  42.50',
    'Subtotal  38.00|Freight|Tax  2.00|Total  42.50|2.50',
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
  it.each(MERCHANT_WORDINGS)('is found in %s', (rows) => {
    expect(read(rows).merchant).toBe('Acme Lumber');
  });

  it.each(ODD_NAMES)('may be called %s', (name) => {
    expect(read(`${name}|12 Oak St`).merchant).toBe(name);
  });

  it.each(OTHER_MERCHANTS)('is read from %s as %s', (rows, name) => {
    expect(read(rows).merchant).toBe(name);
  });

  it.each(WITHOUT_MERCHANT)('is left out of %s', (rows) => {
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
  it.each(MISREAD_TOTALS)('takes the total of %s as %s', (rows, total) => {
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
  it.each(DOUBTFUL_LOGOS)('in %s is %s', (rows, merchant) => {
    expect(readReceipt([doubtLogo(page(rows))], { locale: 'en-US', today: TODAY }).merchant).toBe(
      merchant,
    );
  });
});
