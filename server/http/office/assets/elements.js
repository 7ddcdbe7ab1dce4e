/** @type {(selector: string, within?: ParentNode) => HTMLElement[]} */
export const findAll = (selector, within = document) =>
  /** @type {HTMLElement[]} */ ([...within.querySelectorAll(selector)]);

/** @type {(selector: string, within?: ParentNode) => HTMLElement | undefined} */
export const find = (selector, within) => findAll(selector, within)[0];

/** @type {(selector: string, event: Event) => HTMLElement | null} */
export const findAround = (selector, { target }) =>
  target instanceof Element ? target.closest(selector) : null;
