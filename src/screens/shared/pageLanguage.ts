/** A phone has no page whose language could be declared. */
export const setPageLanguage: (language: string) => void = () => undefined;
