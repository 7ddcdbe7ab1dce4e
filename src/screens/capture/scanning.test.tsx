import { act, fireEvent, screen } from '@testing-library/react-native';
import { paperOnTable } from '../../../test/contract/paperDrawings';
import {
  arrived,
  captures,
  eventually,
  field,
  fill,
  pickToday,
  save,
  see,
  shoot,
  signIn,
  tap,
} from '../../../test/flows/user';
import { world } from '../../../test/flows/world';
import { sharp } from '../../../test/host';
import { phone } from '../../../test/phone/phone';

const page = () => captures()[0].pages[0];
const paper = () => sharp(Buffer.from(paperOnTable()));
const scanned = () =>
  act(() =>
    world.services.recognition.findText(captures()[0].id).then(world.services.pages.settled),
  );

async function send() {
  await tap('Done');
  await fill({ Vendor: 'Example Concrete', 'Invoice number': 'A1', Amount: '12.00' });
  await pickToday('Date');
  await save();
  const [document] = await arrived(1);
  return sharp(document.pages[0]).metadata();
}

beforeEach(async () => {
  await signIn();
  await tap('Invoice');
});

test('a blurred page is retaken, cropped by itself and by hand, and sent', async () => {
  // Twice the size, since the scanner enlarges a very small page.
  const photo = () => paper().resize(1200);
  phone.photos = [await photo().blur(14).jpeg().toBuffer(), await photo().jpeg().toBuffer()];
  await tap('Take photo');
  await see(/^Page 1 is too .* to read$/);
  await field('Page 1, cannot be read');
  await tap('Retake');
  await shoot(1);
  await scanned();
  expect(page().widthPx).toBeLessThan(900);

  await tap('Page 1');
  await tap('Use the original');
  await eventually(() => expect(page().widthPx).toBe(1200));
  await scanned();
  await tap('Crop');
  const layout = { width: 372, height: 472 };
  await fireEvent(await screen.findByTestId('corner-editor'), 'layout', {
    nativeEvent: { layout },
  });
  await fireEvent(await field('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'left' },
  });
  await tap('Crop to these corners');
  await see('Use the original');
  await tap('Close');
  expect((await send()).width).toBeLessThan(900);
  expect(phone.imagesInMemory).toBe(0);
});

test('on a phone that cannot draw, the plain page is sent', async () => {
  phone.graphicsFail = true;
  phone.photos = [await paper().jpeg().toBuffer()];
  await shoot(1);
  expect(await send()).toMatchObject({ width: 600, height: 800 });
  expect(phone.imagesInMemory).toBe(0);
});
