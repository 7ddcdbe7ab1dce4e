import { expect } from '@playwright/test';
import { clerkAt } from '../../test/faults/office';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { today } from '../support/app';
import type { Tour } from './tour';

const charge = (merchant: string, cents: number) => ({ merchant, cents, date: today() });

/** The office fixes and voids, asks for a page again, and chases twenty charges. */
export async function tourOfRequests({ app, words, server, camera, stop }: Tour) {
  const clerk = clerkAt(server);
  const { requests, correction } = words;
  async function answer(count: number, paper: RegExp, label: string) {
    await app.tap(requests.seeAll(count));
    const request = app.page.getByRole('group', { name: paper });
    await request.getByRole('button', { name: label }).click();
  }

  await server.setList('jobs', 'value,label\n2400,Riverside Clinic\n2401,North Yard');
  await app.start();
  await app.capture('Job photo', { 'Job number': '2400' }, 3);
  await app.captureJobPhoto('2401');
  await app.waitUntilAllSent();
  const sent = await server.documents();
  const [photos, twice] = ['2400', '2401'].map(
    (job) => sent.find(({ fieldValues }) => fieldValues.jobNumber === job)!.serverDocId,
  );
  await clerk.askForRetake(await clerk.fix(photos, { note: 'Meter' }), 'It is out of focus', 2);
  await clerk.void(twice);
  const others = Array.from({ length: 18 }, (_, at) => charge(`Toll Plaza ${at + 1}`, 250));
  await clerk.chase(charge('Shell', 6216), charge('Harbor Hardware', 4850), ...others);

  await app.goTo('History');
  await expect(app.text(correction.voided)).toBeAttached();
  await expect(app.text(correction.fixed)).toBeAttached();
  await stop('history with changes by the office');
  await app.tap('Back');
  await stop('home with a retake');
  await app.tap(requests.seeAll(21));
  await stop('requests');
  await app.page.getByRole('dialog').getByRole('button', { name: requests.decline.retake }).click();
  await stop('retake declined');
  await app.tap('Cancel');
  await app.tap('Close');

  await camera.show(await drawReceipt({ day: today() }));
  await answer(21, /Riverside/, requests.start.retake);
  await expect(app.heading(words.capture.retakeTitle(2))).toBeVisible();
  await stop('capture for a retake');
  await app.shoot();
  await app.tap('Done');
  await expect(app.text(correction.replacesPage(2))).toBeAttached();
  await stop('details of a retake');
  await app.save();
  await app.waitUntilAllSent();
  await stop('home with charges');
  await app.goTo('History');
  await app.tap('Fix this document');
  await expect(app.text(correction.keepsPages)).toBeAttached();
  await stop('fix without paper');
  await app.tap('Back');
  await app.tap('Back');

  await answer(20, /^Harbor/, requests.start.receipt);
  await app.shoot();
  await app.tap('Done');
  await expect(app.text(requests.differs)).toBeAttached({ timeout: 90_000 });
  await stop('details of a charge');
  await app.tap(requests.useCharged('48.50'));
  await app.fill({ 'Job number': '2400' });
  await app.save();

  await app.page.context().setOffline(true);
  await answer(19, /^Shell/, requests.decline.receipt);
  await app.tap(requests.tellOffice);
  await expect(app.text(requests.reasonMissing)).toBeVisible();
  await stop('decline with no reason');
  await app.page.getByRole('radio', { name: requests.reasons.lost }).click();
  await stop('decline with a job');
  await app.tap(/^North Yard/);
  await app.tap(requests.tellOffice);
  await expect(app.button(requests.tellOffice)).toBeHidden();
  await app.tap('Close');
  await expect(app.text(requests.unsent(1))).toBeAttached();
  await stop('home with an unsent answer');
}
