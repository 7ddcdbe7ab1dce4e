// Draws an imported PDF on the office's document page. A browser's own viewer would have to run in
// a sandboxed frame, where WebKit shows nothing.
import { pdfs } from '../src/common/platform/pdf/pdfs.web';
import { lendBlob } from '../src/common/platform/pictures/pictures.web';

const PAGE_SIZE = { longEdgePx: 2200, quality: 0.9 };

async function drawPages(holder: HTMLElement, template: HTMLTemplateElement): Promise<void> {
  const file = await fetch(holder.dataset.pdf ?? '');
  const pdf = await pdfs.open?.(lendBlob(await file.blob()));
  if (!pdf) throw new Error('The PDF viewer did not load');
  try {
    for (let page = 1; page <= pdf.pageCount; page++) {
      const { uri } = await pdf.draw(page, PAGE_SIZE);
      const figure = template.content.cloneNode(true) as DocumentFragment;
      const caption = `Page ${page} of ${pdf.pageCount}`;
      figure.querySelector('a')!.href = uri;
      Object.assign(figure.querySelector('img')!, { src: uri, alt: caption });
      figure.querySelector('figcaption')!.textContent = caption;
      holder.before(figure);
    }
  } finally {
    pdf.close();
  }
}

const holder = document.querySelector<HTMLElement>('[data-pdf]')!;
drawPages(holder, document.querySelector('template#pdfPage')!).then(
  () => holder.remove(),
  () => (holder.textContent = holder.dataset.failure ?? ''),
);
