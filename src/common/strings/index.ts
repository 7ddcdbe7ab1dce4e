import { createStore } from 'zustand/vanilla';
import {
  languageFor,
  type Language,
  type LanguageChoice,
  type LanguageInUse,
} from '../model/language';
import type { Observable } from '../utils/observable';
import { english, type Strings } from './english';
import { spanish } from './es';

export type { Strings };

const CATALOGUES: Record<Language, Strings> = { en: english, es: spanish };

const inUse = createStore<LanguageInUse>(() => ({ language: 'en' }));

/** English until `setLanguage` is called, which the server never does. */
export const languageInUse: Observable<LanguageInUse> = inUse;

export function setLanguage(choice: LanguageChoice, deviceLocale: string): void {
  inUse.setState(languageFor(choice, deviceLocale));
}

/** Every word that the user reads. Call it where the text is shown, never while a module loads. */
export function strings(): Strings {
  return CATALOGUES[inUse.getState().language];
}

export function dateLocale(): string | undefined {
  return inUse.getState().dateLocale;
}
