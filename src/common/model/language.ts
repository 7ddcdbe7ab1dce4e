export const LANGUAGE_CHOICES = ['device', 'en', 'es'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];
export type Language = Exclude<LanguageChoice, 'device'>;

export interface LanguageInUse {
  language: Language;
  /** The locale of dates and times. Undefined for the runtime's own. */
  dateLocale?: string;
}

/** Dates keep the device's regional form, unless that would put them in the other language. */
export function languageFor(choice: LanguageChoice, deviceLocale: string): LanguageInUse {
  const ofDevice = /^es(-|$)/i.test(deviceLocale) ? 'es' : 'en';
  const language = choice === 'device' ? ofDevice : choice;
  if (language !== ofDevice) return { language, dateLocale: `${language}-US` };
  // A browser's Intl follows its menus, whose language may not be the one that it asks pages for.
  return { language, dateLocale: language === 'es' ? deviceLocale : undefined };
}
