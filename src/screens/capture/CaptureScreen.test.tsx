import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { captures, eventually, see, shoot, signIn, tap } from '../../../test/flows/user';
import { world } from '../../../test/flows/world';
import { phone, setAppState } from '../../../test/phone/phone';
import { photo } from '../../../test/phone/pictures';

const pageIds = () => captures()[0].pages.map(({ id }) => id);

beforeEach(async () => {
  await signIn();
  await tap('Invoice');
});

test('the preview moves and deletes a page', async () => {
  await shoot(3);
  const [first, second, third] = pageIds();
  await tap('Page 1');
  await tap('Move later');
  await see('Page 2 of 3');
  await tap('Next');
  await tap('Delete');
  expect(pageIds()).toEqual([second, first, third]);
  await tap('Delete page');
  await eventually(() => expect(pageIds()).toEqual([second, first]));
});

test('the flash is off until it is turned on', async () => {
  await shoot(1);
  await tap('Flash off');
  await tap('Take photo');
  await see('2 pages');
  await eventually(() => expect(phone.flashModes).toEqual(['off', 'on']));
});

test('a camera that was taken away can be tried again', async () => {
  await shoot(1);
  phone.camera = 'inUse';
  await act(() => setAppState('background'));
  await act(() => setAppState('active'));
  await see('Try again');
  phone.camera = 'present';
  await tap('Try again');
  await eventually(() => expect(phone.lensInUse).not.toBeNull());
  await tap('Take photo');
  await see('2 pages');
});

test('a photo that cannot be fetched is named, and spares the rest of the import', async () => {
  phone.gallery = [
    { name: 'cloud.heic', bytes: null },
    { name: 'here.jpg', bytes: await photo('red') },
  ];
  await tap('Import from gallery');
  await see(/^cloud.heic/);
  expect(pageIds()).toHaveLength(1);
});

test('Done with no page says what is missing', async () => {
  await tap('Done');
  expect(phone.snackbars).toEqual(['Add at least 1 page']);
});

test('Done lets the camera finish a shot that is still focusing', async () => {
  let focus;
  phone.focusing = new Promise((resolve) => (focus = resolve));
  await tap('Take photo');
  await tap('Done');
  focus();
  await see('Invoice details');
  await world.services.pages.settled();
  expect(phone.snackbars).toEqual([]);
  expect(pageIds()).toHaveLength(1);
});

test('refused photo access is explained, and leads to the settings', async () => {
  phone.gallery = 'E_NO_LIBRARY_PERMISSION';
  await tap('Import from gallery');
  await see('Photo access is off');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('what an import left out waits for the preview to close, or follows the user', async () => {
  await shoot(1);
  const { pages } = world.services;
  async function importSlowly(meanwhile) {
    let finish;
    const camera = new Promise((_, fail) => (finish = fail));
    void pages.shoot(captures()[0], () => camera);
    phone.gallery = [{ name: 'notes.txt', bytes: Buffer.from('no picture') }];
    await tap('Import from gallery');
    await see('3 pages');
    await meanwhile();
    finish();
    await pages.settled();
  }

  await importSlowly(() => tap('Page 1'));
  await see('Page 1 of 1');
  expect(screen.queryByText('Not everything was added')).toBeNull();
  await tap('Close');
  await see(/^notes.txt is not a picture/);
  await tap('OK');

  await importSlowly(() => tap('Done').then(() => see('Invoice details')));
  await eventually(() => expect(phone.snackbars).toEqual([expect.stringMatching(/^notes.txt/)]));
});

test('a page whose file is gone says so, and can be retaken', async () => {
  await shoot(1);
  const [lost] = captures()[0].pages;
  await world.services.platform.files.remove(lost.fileName);
  await tap('Page 1');
  await see('This page is missing');
  await tap('Retake');
  await tap('Take photo');
  await eventually(() => expect(pageIds()).not.toContain(lost.id));
  expect(pageIds()).toHaveLength(1);
});
