/** A phone's app is not reloaded, so it keeps no link. */
export const keptLink = {
  get: (): string | null => null,
  set(_link: string | null): void {},
};
