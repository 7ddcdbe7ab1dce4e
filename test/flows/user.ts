import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD, world } from './world';

// What a user does and sees. Screens that lie beneath the top one are hidden from these queries.

const QUICKLY = { interval: 25 };

export const eventually = <T>(check: () => T) => waitFor(check, QUICKLY);

export const see = (text: string | RegExp) => screen.findByText(text, {}, QUICKLY);

export async function tap(name: string | RegExp, role: 'button' | 'switch' | 'radio' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }, QUICKLY));
}

export const field = (label: string) => screen.findByLabelText(label, {}, QUICKLY);

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const input = await field(label);
    await fireEvent.changeText(input, text);
    await fireEvent(input, 'blur');
  }
}

export async function pickToday(label: string) {
  await tap(label);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(world.clock.now()));
}

export async function connect(address = world.proxy.url) {
  await fill({ 'Server address': address });
  await tap('Connect');
}

export async function submitSignIn(username = 'driver1') {
  await fill({ Username: username, Password: TEST_PASSWORD });
  await tap('Sign in');
}

export async function signIn() {
  await connect();
  await submitSignIn();
  await see('New document');
}

export async function shoot(pages: number) {
  for (let page = 0; page < pages; page++) await tap('Take photo');
  await screen.findByLabelText(`Page ${pages}`, {}, QUICKLY);
}

/** From Home to the form. */
export async function capture(kind: string, pages = 1) {
  await tap(kind);
  await shoot(pages);
  await tap('Done');
}

export async function save() {
  await tap('Save to outbox');
  await see('New document');
}

export async function saveJobPhoto(jobNumber: string, pages = 1) {
  await capture('Job photo', pages);
  await fill({ 'Job number': jobNumber });
  await save();
}

export const openOutbox = () => tap(/^Outbox/);

export const captures = () => [...world.services.captures.state.getState().all.values()];

/** The server's documents, once there are that many and the app has stored each as sent. */
export async function arrived(count: number) {
  const allSent = Array(count).fill('sent');
  await eventually(() => expect(captures().map(({ state }) => state)).toEqual(allSent));
  const documents = await world.server.documents();
  expect(documents).toHaveLength(count);
  return documents;
}
