// Marks the place where a field's value is printed, and sets a clipping of it beside the field.
import { find, findAll } from './elements.js';

/** @typedef {[left: number, top: number, width: number, height: number]} Box */

/** Around a line of print, in heights of that line. */
const MARGIN = 0.2;
const CLIPPING_HEIGHT = 64;

/** @type {Map<HTMLElement, { place: string, mark: HTMLElement }>} By a field's row. */
const drawn = new Map();

/** @type {(box: Box, ratio: number) => Box} `ratio` is the picture's width to its height. */
function addMargin([left, top, width, height], ratio) {
  const down = Math.min(height, width * ratio) * MARGIN;
  return [left - down / ratio, top - down, width + (2 * down) / ratio, height + 2 * down];
}

/** @type {(row: HTMLElement, box: Box) => HTMLElement} */
function createMark(row, box) {
  const mark = document.createElement('span');
  const [left, top, width, height] = box.map((fraction) => `${100 * fraction}%`);
  Object.assign(mark.style, { left, top, width, height });
  mark.className = row.matches('.doubtful') ? 'mark doubtful' : 'mark';
  mark.dataset.label = row.dataset.label;
  mark.ariaHidden = 'true';
  return mark;
}

/** @type {(picture: HTMLImageElement, box: Box) => HTMLElement} */
function createClipping(picture, [left, top, width, height]) {
  const { naturalWidth: across, naturalHeight: down } = picture;
  const scale = CLIPPING_HEIGHT / Math.min(width * across, height * down);
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { className: 'clipping', ariaHidden: 'true' });
  Object.assign(canvas, { width: width * across * scale, height: height * down * scale });
  const context = canvas.getContext('2d');
  context?.scale(scale, scale);
  context?.drawImage(picture, -left * across, -top * down);
  return canvas;
}

/** For each field that names its place in `data-place`, once the picture of that page is there. */
export function drawMarks() {
  for (const row of findAll('[data-place]')) {
    const { place = '' } = row.dataset;
    const { page, box } = JSON.parse(place);
    const picture = /** @type {HTMLImageElement} */ (find(`.loaded[data-page="${page}"] img`));
    if (!picture?.naturalWidth || drawn.get(row)?.place === place) continue;
    const area = addMargin(box, picture.naturalWidth / picture.naturalHeight);
    const mark = createMark(row, area);
    drawn.get(row)?.mark.remove();
    find('.clipping', row)?.remove();
    picture.after(mark);
    find('.field', row)?.after(createClipping(picture, area));
    drawn.set(row, { place, mark });
  }
}

/** @type {(row: HTMLElement | null) => HTMLElement | undefined} Returns the row's mark, if it has one. */
export function highlightMark(row) {
  for (const [own, { mark }] of drawn) mark.classList.toggle('current', own === row);
  return find('.mark.current');
}
