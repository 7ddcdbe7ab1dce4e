import { expect } from '@playwright/test';
import { english } from '../../src/common/strings/english';
import { spanish } from '../../src/common/strings/es';
import { App } from '../support/app';

function pairs(from, to): [string, string][] {
  if (typeof from === 'string') return [[from, to]];
  return Object.keys(from).flatMap((key) => pairs(from[key], to[key]));
}

const SPANISH_OF = new Map(pairs(english, spanish));
const inSpanish = (text) => SPANISH_OF.get(text) ?? text;

/** Is told the English of a fixed text, and looks for its Spanish. */
export class SpanishApp extends App {
  override button(name: string | RegExp) {
    return super.button(inSpanish(name));
  }

  override heading(name: string | RegExp) {
    return super.heading(inSpanish(name));
  }

  override field(label: string) {
    return super.field(inSpanish(label));
  }

  override text(text: string | RegExp) {
    return super.text(inSpanish(text));
  }

  override get home() {
    return this.page.getByRole('group', { name: spanish.home.newDocument });
  }

  override get thumbnails() {
    return this.button(/^Página \d+(, no se lee)?$/);
  }

  override async goTo(place: Parameters<App['goTo']>[0]) {
    await this.tap(new RegExp(`^${inSpanish(place)}`));
    await expect(this.heading(place)).toBeVisible();
  }
}
