// Draws an imported PDF on the office's document page. A browser's own viewer would have to run in
// a sandboxed frame, where WebKit shows nothing.
import { findPlace, type Place, type SoughtValue } from '../server/office/review/places';
import type { OpenPdf } from '../src/common/interfaces/pdfs';
import { pdfs } from '../src/common/platform/pdf/pdfs.web';
import { lendBlob } from '../src/common/platform/pictures/pictures.web';
import { onPage } from '../src/common/reading/upright';

const PAGE_SIZE = { longEdgePx: 2200, quality: 0.9 };

async function readLines(pdf: OpenPdf, page: number): Promise<Place[]> {
  const content = await pdf.content(page);
  return content.lines.map(({ text, box }) => ({ page, text, box: onPage(box, content) }));
}

/** For assets/marks.js, which marks each place once its page has loaded. */
function notePlaces(lines: Place[]): void {
  for (const { dataset } of document.querySelectorAll<HTMLElement>('[data-sought]')) {
    const place = findPlace(JSON.parse(dataset.sought ?? '') as SoughtValue, lines);
    if (place) dataset.place = JSON.stringify(place);
  }
}

/** The holder is followed by the template of a page. Of a likely duplicate, the first is enough. */
async function drawPages(holder: HTMLElement): Promise<void> {
  const template = (holder.nextElementSibling as HTMLTemplateElement).content.firstElementChild!;
  const isTwin = template.matches('.twin');
  const file = await fetch(holder.dataset.pdf ?? '');
  const pdf = await pdfs.open?.(lendBlob(await file.blob()));
  if (!pdf) throw new Error('The PDF viewer did not load');
  try {
    const lines: Place[] = [];
    for (let page = 1; page <= (isTwin ? 1 : pdf.pageCount); page++) {
      const figure = document.importNode(template, true) as HTMLElement;
      const picture = figure.querySelector('img')!;
      if (!isTwin) {
        lines.push(...(await readLines(pdf, page)));
        notePlaces(lines);
        figure.dataset.page = String(page);
        figure.querySelector('bdi')!.textContent = `Page ${page} of ${pdf.pageCount}`;
        picture.alt = `Page ${page}`;
      }
      picture.src = (await pdf.draw(page, PAGE_SIZE)).uri;
      holder.before(figure);
    }
  } finally {
    pdf.close();
  }
}

for (const holder of document.querySelectorAll<HTMLElement>('[data-pdf]')) {
  drawPages(holder).then(
    () => holder.remove(),
    () => {
      holder.textContent = holder.dataset.failure ?? '';
      delete holder.dataset.pdf;
      holder.dispatchEvent(new Event('error'));
    },
  );
}
