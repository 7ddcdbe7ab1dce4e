import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { invoice, TEST_PASSWORD, TestClient } from '../server/testing';
import { expect, test, USERNAME } from './support';

test.use({ subPath: '/a/b' });

test('the office draws an imported PDF itself, and runs none of its scripts', async ({
  app,
  faultProxy,
  page,
  server,
}) => {
  const pdf = new PDFDocument().fontSize(60).text('First').addPage().text('Second');
  pdf.text('Total 12.34', 72, 400);
  pdf.addNamedJavaScript('greet', 'app.alert("hello")');
  pdf.end();
  const phone = new TestClient(server);
  await phone.signIn(USERNAME);
  const { headers } = await phone.begin(randomUUID(), await buffer(pdf));
  const id = await phone.create(
    invoice([String(headers['uploaded-ref'])], {
      fieldValues: { ...invoice([]).fieldValues, amount: '12.34' },
    }),
  );
  phone.close();
  const dialogs: string[] = [];
  page.on('dialog', (dialog) => dialogs.push(dialog.message()));

  await server.addUser('clerk', { office: true, licensed: false });
  await page.goto(`${app.url}/office/`);
  await app.signIn('clerk', TEST_PASSWORD);
  await expect(app.button('Sign out')).toBeVisible();
  await page.goto(`${app.url}/office/documents/${id}`);
  const lastPage = page.getByRole('img', { name: 'Page 2' });
  const [{ min, mean }] = (await sharp(await lastPage.screenshot()).stats()).channels;
  expect([min < 128, mean > 200, dialogs]).toEqual([true, true, []]);
  const [sheet, mark] = await Promise.all(
    [lastPage, page.locator('[data-page="2"] .mark')].map((part) => part.boundingBox()),
  );
  expect((mark!.y + mark!.height / 2 - sheet!.y) / sheet!.height).toBeCloseTo(425 / 792, 1);

  faultProxy.inject(/\/imported$/, { status: 500 });
  await page.reload();
  await expect(app.text(/could not be shown here/)).toBeVisible();
});
