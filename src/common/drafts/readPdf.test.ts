import { printedPage } from '../../../test/receipts/printedPage';
import { showsCardNumber } from '../reading';
import { readPdf } from './readPdf';

const TERMS = 'Thank you for your business. Payment is due within thirty days of the date above.';
const CARD = 'Visa 4111 1111 1111 1111';

const print = (...rows) => ({
  ...printedPage(rows.join('\n')),
  width: 4000,
  height: 4000,
  turns: 0,
});
const letter = (...rows) => print('Harbor Steel Supply Inc', TERMS, ...rows);
const listTexts = ({ lines }) => lines.map(({ text }) => text);

/** `pictures` are the engine's readings by page, and a page without one finds no engine. */
async function read(layers, pictures = []) {
  const drawn = [];
  const pdf = {
    pageCount: layers.length,
    content: async (number) => layers[number - 1],
    draw: async (number) => drawn.push(number) && number,
    close() {},
  };
  const platform = {
    files: { open: async () => ({ release() {} }) },
    pdfs: { open: async () => pdf },
  };
  const takeLayers = jest.fn((_layers) => [...drawn]);
  const readPicture = async (open) => pictures[(await open()) - 1] ?? 'notNow';
  return { pages: await readPdf(platform, {}, readPicture, takeLayers), drawn, takeLayers };
}

test('without the engine, good text is suggested from, and the reading is not done', async () => {
  const { pages, takeLayers } = await read([letter('Invoice HS\ufffd20417'), letter()]);
  expect(listTexts(takeLayers.mock.calls[0][0][0])).toContain('Invoice HS-20417');
  expect(pages).toBe('notNow');
});

test.each([
  ['its text', [letter(CARD), print('')], []],
  ['a scan', [print(''), print('')], [letter(CARD)]],
  ['artwork', [letter(), { ...letter(), hasArtwork: true }], [letter(CARD)]],
])('a card number in %s counts though a later page cannot be read', async (_, layers, pictures) => {
  expect(showsCardNumber((await read(layers, pictures)).pages[0])).toBe(true);
});

test.each([
  ['a scan under a stamp', { ...letter(), hasLargePicture: true }],
  [
    'shifted characters',
    print('Ibscps!Tuffm!Tvqqmz!Jod!Qbznfou!jt!evf!xjuijo!uijsuz!ebzt'.repeat(2)),
  ],
])('%s is not suggested from, and waits for the engine', async (_, layer) => {
  const { pages, takeLayers } = await read([layer]);
  expect(pages).toBe('notNow');
  expect(takeLayers).not.toHaveBeenCalled();
});

test('suggestions wait for a scanned page, and not for the pictures of the others', async () => {
  const { drawn, takeLayers } = await read([letter(), print('')], [letter(), letter()]);
  expect(takeLayers).toHaveReturnedWith([2]);
  expect(drawn).toEqual([2, 1]);
});

test('the picture names brackets and ligatures, and changes no letter of the text', async () => {
  const layer = letter('O\ufffdce \ufffd253\ufffd 555\ufffd0100', 'Invoice IO-1001');
  const { pages } = await read([layer], [letter('Office (253) 555-0100', 'lnvoice 10-1001')]);
  expect(listTexts(pages[0]).slice(2)).toEqual(['Office (253) 555-0100', 'Invoice IO-1001']);
});

test('of twenty good pages, only the first and those with artwork are drawn', async () => {
  const layers = Array.from({ length: 20 }, (_, at) => ({ ...letter(), hasArtwork: at === 11 }));
  const pictures = layers.map(({ hasArtwork }) => (hasArtwork ? letter(CARD) : letter()));
  const { pages, drawn } = await read(layers, pictures);
  expect(drawn).toEqual([1, 12]);
  expect(pages.findIndex(showsCardNumber)).toBe(11);
});

test('after a page that does not show its text, the next is drawn too', async () => {
  const shown = print('Quarry Road Gravel Company', 'Crushed rock, 12 tons, for job 26-0417');
  const { pages } = await read([letter(), letter()], [shown, shown]);
  expect(pages).toEqual([shown, shown]);
});

test('a card number that the picture hides is still found, since the file holds it', async () => {
  const { pages } = await read([{ ...letter(CARD), hasLargePicture: true }], [letter()]);
  expect(showsCardNumber(pages[0])).toBe(true);
});
