import { type Photo, printedPage } from '../../../../test/receipts/printedPage';
import { SERVICE_INVOICES } from '../../../../test/receipts/serviceInvoices';
import { TODAY } from '../../../../test/receipts/samples';
import { TRADE_PAPERS, type TradePaper } from '../../../../test/receipts/tradePapers';
import { readPaper } from '../readPaper';

const context = { locale: 'en-US', today: TODAY };
const pagesOf = (print: string, photo?: Photo) =>
  print.split('\n=\n').map((page) => printedPage(page, photo));
const withoutSpaces = (values: object) => JSON.parse(JSON.stringify(values).replace(/ /g, ''));

describe.each(Object.entries<TradePaper>({ ...TRADE_PAPERS, ...SERVICE_INVOICES }))(
  '%s',
  (_name, { print, kind, expected, credit = false }) => {
    const read = (pages) => readPaper(kind ?? 'ap_invoice', pages, context);

    it('is read', () => {
      const reading = read(pagesOf(print));
      expect({ ...reading.suggestions, credit: reading.credit }).toEqual({ ...expected, credit });
    });

    it('is read on a tilt, from lines in any order', () => {
      for (const photo of [{ degrees: -9, corners: true }, { degrees: 2 }, { degrees: -3 }]) {
        const pages = pagesOf(print, photo).map(({ lines }) => ({ lines: [...lines].reverse() }));
        expect(read(pages).suggestions).toEqual(expected);
      }
    });

    it('gives no other value when the engine drops the spaces between words', () => {
      const pages = pagesOf(print).map(({ lines }) => ({
        lines: lines.map((line) => ({
          ...line,
          text: line.text.replace(/([A-Z.:#]) (?=[A-Z#])/g, '$1'),
        })),
      }));
      expect(withoutSpaces(expected)).toMatchObject(withoutSpaces(read(pages).suggestions));
    });
  },
);

describe('the vendor list', () => {
  const vendorOf = (name: string, labels: string[]) => {
    const vendors = labels.map((label, at) => ({ value: `V${at}`, label }));
    const pages = pagesOf(`${name}\n12 Mill Rd\nToledo, OH 43604`);
    return readPaper('ap_receiver', pages, { ...context, vendors }).suggestions.vendor;
  };

  it.each([
    ['BRINDLE ELECTRIC SUPPLY, INC.', ['Brindle Paint', 'Brindle Electric Supply'], 'V1'],
    ['Brindle Electric Supply', ['Gannet', 'Brindle'], 'V1'],
    ['Brindle Electric', ['Brindle Electric Supply Co'], 'V0'],
    ['Brimdle Electric Supply', ['Brindle Electric Supply'], 'V0'],
    ['Pena & Sons', ['Peña and Sons'], 'V0'],
    ['Brindle Electric Supply', ['Brindle Paint'], 'Brindle Electric Supply'],
    ['Brindle Supply', ['Brindle Supply', 'Brindle Supply Inc'], 'Brindle Supply'],
  ])('takes %s among %j as %s', (name, labels, value) => {
    expect(vendorOf(name, labels)).toBe(value);
  });
});

it("marks a paper with the seller's phone, and not the buyer's", () => {
  const print = `
Gannet Pipe Supply
61 Flange Ave
419-555-0101


Bill To
Northgate Contracting
419-555-0199`;
  expect(readPaper('ap_invoice', pagesOf(print), context).marks).toEqual(['phone:4195550101']);
});

// A pattern that backtracks badly would outlast the test's time limit on these.
it.each(['1 ', '1-', 'PO ', 'INVOICE NO ', 'A ', 'Aa, ', 'TOTAL 1.11 ', 'a.com '])(
  'gets through long runs of "%s"',
  (unit) => {
    const lines = Array.from({ length: 40 }, (_, at) => ({
      text: `${unit.repeat(2000)}!`,
      box: [0, at * 30, 400, 20] as const,
    }));
    expect(readPaper('ap_invoice', [{ lines }], context).credit).toBe(false);
  },
);

describe('a few rows', () => {
  const read = (rows: string) =>
    readPaper('ap_invoice', pagesOf(rows.replaceAll('|', '\n')), context).suggestions;

  it.each([
    ['Total      1 380.00', '1380.00'],
    ['Total      150.00|Tax         12.00|           162.00', '162.00'],
    ['Total      162.00|Tax included   12.00', '162.00'],
    ['Previous balance  500.00|Rope  100.00|Tape  50.00|Amount due  650.00', undefined],
    ['Total      150.00|Freight     20.00|Tax         12.00', undefined],
    ['Subtotal   1,150.00|Tax           92.00|Total        742.10', undefined],
    ['Total yards   27.50', undefined],
    ['Total      $2,150', '2150.00'],
    ['Total      $2150', '2150.00'],
    ['Labor      $10.75|Total      $2150', undefined],
    ['Total      16.657.50', '16657.50'],
    ['To be paid    USD 640', '640.00'],
    ['Total by check    $300.00|Total by card     $309.00', '300.00'],
    ['Fees       450.00|Travel     142.30|           592.30', '592.30'],
    ['Fees       142.30|Travel     450.00', undefined],
    ['Subtotal   -296.00|Tax         -22.20|Credit     -318.20', '318.20'],
    [
      'Total if paying by card    $309.00|Cash discount price if paying by check   $300.00',
      '300.00',
    ],
    ['Total      3150.00|Total      1800.00|Subtotal   4950.00', undefined],
    [
      'Amount due    $61.37|Previous balance    $63.57|Payment   Thank you   -63.57|New charges   $61.37',
      '61.37',
    ],
    ['IOIAL AMOUNI     52.10', '52.10'],
  ])('give the amount of %s as %s', (rows, amount) => {
    expect(read(rows).amount).toBe(amount);
  });

  it.each([
    'PO Number     Taken     Terms|              LUIS      NET',
    'Account     PO Number|40218                     UPS GROUND',
  ])('give no words from the next column for the blank PO in %s', (rows) => {
    expect(read(rows).poNumber).toBeUndefined();
  });

  it.each([
    ['Date: Dec 26, 2026', { date: '2026-12-26' }],
    ['Invoice Date Dec 26, 2026', { date: '2026-12-26' }],
    ['PO: NORTH-12', { poNumber: 'NORTH-12' }],
    ['PO NORTH-12', {}],
    ['Cust PO#: Lot 9 board', { poNumber: 'Lot 9 board' }],
    ['INVOICE|NOV 30 2026', { date: '2026-11-30' }],
    ['Remit to:|WKX|PO Box 4410', { vendor: 'WKX' }],
    ['lnvolce Numbcr: 4410', { invoiceNumber: '4410' }],
    ['Invoice: NR-4410', { invoiceNumber: 'NR-4410' }],
  ])('keep the label of %s out of its value', (rows, values) => {
    expect(read(rows)).toEqual(values);
  });

  it.each(['26-0431/JOB11', '26-0431/J0B11', '26-0431/TOB11'])(
    'give the PO %s with its job',
    (po) => {
      expect(read(`Customer PO: ${po}`).poNumber).toBe('26-0431/JOB11');
      expect(read(`Account     PO Number|40218       ${po}`).poNumber).toBe('26-0431/JOB11');
    },
  );

  it('give a PO that starts with P0 only from exact text', () => {
    const { lines } = printedPage('Purchase order: P079579');
    const readPo = (lines) => readPaper('ap_invoice', [{ lines }], context).suggestions.poNumber;
    expect(readPo(lines)).toBe('P079579');
    expect(readPo([{ ...lines[0], leastConfidence: 0.9 }])).toBeUndefined();
  });

  it.each([
    ['KXLT|Norland Television Group', ['KXLT', 'Norland Television Group']],
    ['Tessaly|Structural steel and joists', ['Tessaly']],
    ['Hazelton|Laboratories America, Inc.', ['Hazelton Laboratories America, Inc.']],
    ['Pruitt, Oakes &|Halverson', ['Pruitt, Oakes & Halverson']],
    ['Priya Raman|Raman Design Studio', ['Raman Design Studio']],
    ['Bank Street Hardware', ['Bank Street Hardware']],
    ['Attorneys at Law', [undefined]],
  ])('give the letterhead %s one whole name', (head, names) => {
    expect(names).toContain(read(`${head}|9 Beam St|Akron, OH 44301`).vendor);
  });

  it('give a stacked logo as one name, if the engine is sure of it', () => {
    const readLogo = (leastConfidence) => {
      const logo = ['MARLOW', 'RIDGE', 'OUTFITTERS'].map((text, at) => ({
        text,
        box: [2000, 1700 + 60 * at, 400, 50],
        leastConfidence,
      }));
      const { lines } = printedPage(
        'Invoice No: 4410\nDate: 12/01/2026\nTerms: Net 30\nTotal  5.00',
      );
      return readPaper('ap_invoice', [{ lines: [...logo, ...lines] }], context).suggestions.vendor;
    };
    expect(readLogo(0.95)).toBe('MARLOW RIDGE OUTFITTERS');
    expect(readLogo(0.7)).toBeUndefined();
  });

  it.each(['SOUND&', 'VISION'])("give the file's own name, and not %s of its logo", (text) => {
    const logo = { text, box: [2000, 1880, 300, 50], leastConfidence: 0.95 };
    const { lines } = printedPage(
      'Hallam Sound & Vision\n12 Mill Rd\nDayton, OH 45402\nTotal  5.00',
    );
    const { suggestions } = readPaper('ap_invoice', [{ lines: [logo, ...lines] }], context);
    expect(suggestions.vendor).toBe('Hallam Sound & Vision');
  });

  it('give a date in the order that another date proves', () => {
    expect(read('Invoice date: 03/12/2026|Due date: 31/12/2026').date).toBe('2026-12-03');
  });

  it('give no number that the engine guessed at, unless it is printed again', () => {
    const { lines } = printedPage('Invoice No: PS1-4410\n\nInvoice No: PS1-4410');
    const guessed = { ...lines[0], leastConfidence: 0.3 };
    const numberIn = (lines) =>
      readPaper('ap_invoice', [{ lines }], context).suggestions.invoiceNumber;
    expect(numberIn([guessed])).toBeUndefined();
    expect(numberIn([guessed, lines[1]])).toBe('PS1-4410');
  });

  it('do not give the buyer as the vendor where the letterhead has only a logo', () => {
    const rows = '61 Flange Ave|Toledo, OH 43604||||Northgate Contracting LLC|15 Mason St';
    expect(read(rows).vendor).toBeUndefined();
  });

  it("give the name and not its plant's, beside which the phone stands", () => {
    const rows = 'GANNET AGGREGATES|Eastfield Quarry  419-555-0101';
    expect(read(rows).vendor).toBe('GANNET AGGREGATES');
  });
});
