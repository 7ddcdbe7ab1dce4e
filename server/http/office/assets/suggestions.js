// Offers a pick list under each input that names one in `data-list`.
const ADDRESS = new URL('../suggestions', import.meta.url);
/** @type {Record<string, number>} */
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** @typedef {{ value: string, label?: string }} Entry */

/** @type {(tag: string, properties: object) => HTMLElement} */
const createElement = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** @type {(entry: Entry, id: string) => HTMLElement} */
function createOption({ value, label = '' }, id) {
  const option = createElement('li', { id, role: 'option' });
  for (const textContent of [value, label])
    option.append(createElement('bdi', { textContent }), ' ');
  return option;
}

/** @param {HTMLInputElement} input */
function offerList(input) {
  const box = createElement('ul', { id: `${input.id}-suggestions`, className: 'suggestions' });
  Object.assign(box, { role: 'listbox', ariaLabel: 'Suggestions' });
  Object.assign(input, { role: 'combobox', ariaAutoComplete: 'list', autocomplete: 'off' });
  input.setAttribute('aria-controls', box.id);
  input.after(box);
  /** @type {Entry[]} */
  let entries = [];
  let active = -1;
  /** @type {AbortController | undefined} */
  let request;

  /** @param {number} at */
  function activate(at) {
    active = at;
    [...box.children].forEach((option, place) => (option.ariaSelected = String(place === at)));
    input.setAttribute('aria-activedescendant', box.children[at]?.id ?? '');
  }

  /** @param {Entry[]} offered */
  function show(offered) {
    entries = offered;
    box.replaceChildren(...entries.map((entry, at) => createOption(entry, `${box.id}-${at}`)));
    box.hidden = entries.length === 0;
    input.ariaExpanded = String(!box.hidden);
    activate(-1);
  }

  function close() {
    request?.abort();
    show([]);
  }

  async function open() {
    request?.abort();
    request = new AbortController();
    const query = new URLSearchParams({ list: input.dataset.list ?? '', typed: input.value });
    try {
      const reply = await fetch(`${ADDRESS}?${query}`, { signal: request.signal });
      show((await reply.json()).entries);
    } catch {
      // Without suggestions the field still takes what is typed.
    }
  }

  /** @param {Entry} entry */
  function pick({ value, label = '' }) {
    input.value = value;
    input.dataset.label = label;
    for (const type of ['input', 'change']) input.dispatchEvent(new Event(type, { bubbles: true }));
    close();
  }

  input.addEventListener('input', ({ isTrusted }) => {
    if (!isTrusted) return;
    delete input.dataset.label;
    activate(-1);
    void open();
  });
  input.addEventListener('click', open);
  input.addEventListener('blur', close);
  input.addEventListener('keydown', (event) => {
    const step = STEPS[event.key];
    const entry = entries[active];
    if (step && box.hidden) void open();
    else if (step) activate(Math.min(Math.max(active + step, -1), entries.length - 1));
    else if (event.key === 'Enter' && entry) pick(entry);
    else if (event.key === 'Escape' && !box.hidden) close();
    else return;
    event.preventDefault();
    event.stopPropagation();
  });
  // A click would come after the input's blur had closed the list.
  box.addEventListener('mousedown', (event) => {
    event.preventDefault();
    const entry =
      entries[[...box.children].findIndex((option) => event.composedPath().includes(option))];
    if (entry) pick(entry);
  });
  close();
}

[...document.querySelectorAll('input')].filter(({ dataset }) => dataset.list).forEach(offerList);
