import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { buildCommandLine } from '../../server/testing/commandLine';
import { spanish } from '../../src/common/strings/es';
import { paperOnTable } from '../../test/contract/paperDrawings';
import { expect, test } from '../support';
import { today, USERNAME } from '../support/app';
import { misfits, useLargestText } from './fit';
import { SpanishApp } from './spanishApp';
import { TOURS } from './tour';

test.use({ locale: 'es-MX' });
test.beforeEach(({ page }) => useLargestText(page));

/** With TOUR_PICTURES set to a folder, each stop leaves a picture there. */
const stopOn = (page: Page) => async (state: string) => {
  expect.soft(await misfits(page), state).toEqual([]);
  const folder = process.env.TOUR_PICTURES;
  if (!folder) return;
  // Pictures load and scrolling ends. A script taps too soon to take the snackbar away.
  await page.waitForTimeout(500);
  await page.evaluate(() => document.getElementById('snackbar')?.replaceChildren());
  await page.screenshot({ path: `${folder}/${state}.png` });
};

for (const [name, tour] of Object.entries(TOURS)) {
  test(`Spanish fits 320 points under 200% text: ${name} @engine @long`, async ({
    app: { page, url },
    server,
    faultProxy,
    camera,
  }) => {
    const app = new SpanishApp(page, url);
    await tour({ app, words: spanish, server, faultProxy, camera, stop: stopOn(page) });
  });
}

test('a receipt is sent in Spanish from an invitation link @engine @long', async ({
  app: englishApp,
  page,
  server,
}) => {
  const app = new SpanishApp(page, englishApp.url);
  const stop = stopOn(page);
  const commandLine = await buildCommandLine();
  const { stdout } = commandLine.run([
    'user',
    'invite',
    USERNAME,
    '--address',
    app.url,
    '--data',
    server.data.root,
  ]);
  await commandLine.remove();

  await page.goto(/https:\S+/.exec(stdout)![0]);
  await expect(app.heading('Elija una contraseña')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await stop('invitation');
  await app.fill({
    'Contraseña nueva': 'mi clave de año',
    'Repita la contraseña': 'mi clave de año',
  });
  await app.tap('Entrar');

  await app.tap('Recibo');
  const paper = sharp(Buffer.from(paperOnTable(1200)));
  await app.import({ 'borrosa.jpg': await paper.blur(14).jpeg().toBuffer() });
  await expect(app.text(/^Página 1 muy/)).toBeVisible();
  await stop('unreadable');
  await app.thumbnails.click();
  await app.tap('Recortar');
  await stop('corners');
  await app.tap('Recortar así');
  await expect(app.button('Girar')).toBeEnabled();
  await stop('preview unreadable');
  await app.tap('Cerrar');
  await app.tap('Listo');
  await app.tap('Guardar');
  await expect(app.heading(/^Página 1 muy/)).toBeVisible();
  await stop('unreadable question');
  await app.tap('Dejarla así');
  await expect(app.text('Este campo es obligatorio').first()).toBeVisible();
  await app.fill({ Comercio: '4111 1111 1111 1111' });
  await app.waitUntilStored('[number not kept]');
  await page.reload();
  await expect(app.field('Comercio')).toHaveValue('4111 1111[número no guardado]');
  await app.fill({
    Fecha: today(),
    Comercio: 'Ferretería Muñoz',
    'Número de obra': '2400',
    Total: '-42.50',
  });
  await stop('refund offer');
  await app.tap('Sí, lo es');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await stop('refund');
  await app.tap('Guardar');
  await app.waitUntilAllSent(90_000);
  await expect.poll(async () => (await server.delivered()).length).toBe(1);
  const [{ index }] = await server.delivered();
  expect(JSON.stringify(index)).toContain('Ferretería Muñoz');

  await app.goTo('History');
  await app.fill({ 'Buscar en el historial': 'munoz reembolso' });
  await expect(app.historyItems).toHaveCount(1);
  await stop('history search');
  await app.tap('Atrás');

  await app.goTo('Settings');
  await app.tap('Cambiar contraseña');
  await stop('change password');
  await app.tap('Cerrar');
  await page.getByRole('radio', { name: 'English' }).scrollIntoViewIfNeeded();
  await stop('language');
  await page.getByRole('radio', { name: 'English' }).click();
  await englishApp.tap('Back');
  await expect(englishApp.button('Receipt')).toBeVisible();
  await page.reload();
  await expect(englishApp.button('Receipt')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
