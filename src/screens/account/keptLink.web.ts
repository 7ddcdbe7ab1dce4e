const KEY = 'invitation';

/** The invitation that this tab is showing. It outlasts a reload, and goes with the tab. */
export const keptLink = {
  get: (): string | null => sessionStorage.getItem(KEY),
  set(link: string | null): void {
    if (link) sessionStorage.setItem(KEY, link);
    else sessionStorage.removeItem(KEY);
  },
};
