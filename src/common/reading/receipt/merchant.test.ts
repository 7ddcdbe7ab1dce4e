import { printedRows } from '../../../../test/receipts/printedPage';
import { readReceipt } from '../../../../test/receipts/readReceipt';
import { TODAY } from '../../../../test/receipts/samples';

function readMerchant(rows, { leastConfidence = undefined, vendors = undefined } = {}) {
  const lines = printedRows(rows).lines.map((line) => ({ ...line, leastConfidence }));
  return readReceipt([{ lines }], { locale: 'en-US', today: TODAY, vendors }).merchant;
}

describe('a name that is near a chain', () => {
  it.each([
    ['FLVE GUYS', 'Five Guys'],
    ["Nendy's", "Wendy's"],
    ['OulkTrlp', 'QuikTrip'],
    ['HARBOR FRE GHT TOOLS', 'Harbor Freight Tools'],
    ['Walmart K', 'Walmart'],
  ])('%s is %s if the engine is unsure of it', (name, chain) => {
    expect(readMerchant(`${name}|12 Oak St`, { leastConfidence: 0.7 })).toBe(chain);
  });

  it.each(["Nendy's", "Lendy's", 'Hose Depot', 'Taco Bella', 'Shell Creek Hardware'])(
    '%s stays if it is clearly printed',
    (name) => {
      expect(readMerchant(`${name}|12 Oak St`, { leastConfidence: 0.99 })).toBe(name);
    },
  );
});

it("takes no chain for a name with which it shares only a trade's words", () => {
  const name = 'Primo Family Restaurant';
  expect(readMerchant(`${name}|12 Oak St`, { leastConfidence: 0.75 })).toBe(name);
});

it("takes no chain from a town's line", () => {
  expect(readMerchant('Cafe|East Hampton. NY', { leastConfidence: 0.5 })).not.toBe('Hampton');
});

it("restores a logo's lost initial from the web address", () => {
  expect(readMerchant('ellam Hardware|12 Oak St|pellamhardware.com')).toBe('Pellam Hardware');
});

describe("the company's vendor list", () => {
  const vendors = [
    { value: 'V-17', label: 'Pellam Hardware, Inc.' },
    { value: 'V-18', label: "Nendy's" },
    { value: 'V-19', label: 'Five Guys' },
  ];

  it.each([
    ['PELLAN HARDWARE', 'V-17'],
    ["Nendy's", 'V-18'],
    ['FLVE GUYS', 'V-19'],
    ['Acme Lumber|Next to Five Guys', 'Acme Lumber'],
  ])('makes %s %s', (rows, merchant) => {
    expect(readMerchant(`${rows}|12 Oak St`, { vendors })).toBe(merchant);
  });
});
