import { faultSteps } from './faultSteps';
import type { Intention } from './intentions';
import { Monitor } from './monitor';
import { Network } from './network';
import { USERS, type Office } from './office';
import { checkNothingHeldIsLost, checkOutcome } from './outcome';
import { Passwords } from './passwords';
import { Phone } from './phone';
import type { Scenario, Wait } from './scenario';
import { MINUTE, SECOND, Timeline } from './timeline';
import { User } from './user';
import { userSteps } from './userSteps';

/** Longer than any fault lasts, and than the whole backoff. */
const CALM_MS = 30 * MINUTE;

async function waitFor(wait: Wait, time: Timeline, { counts }: Monitor): Promise<void> {
  if (typeof wait === 'number') return time.pass(wait);
  const before = counts[wait];
  await time.runUntil(() => counts[wait] > before, 80_000);
}

/** With the faults over, each user signs in, waits, and retries what is left. */
async function finishSending(user: User, office: Office): Promise<void> {
  const { time } = user;
  for (const username of USERS) {
    await user.signIn(username);
    time.require((await user.username()) === username, 'sign-in works once the faults stop');
    await time.pass(CALM_MS);
    const stuck = await user.choose(
      0,
      ({ state, retryAt }) => state === 'queued' || state === 'sending' || retryAt,
    );
    time.require(!stuck, `${stuck?.label} goes on without the user's help`);
    for (const { id, ...intention } of user.intentions.values()) {
      if (intention.username !== username || intention.sent || !intention.look?.saved) continue;
      await user.act(`retry ${intention.label}`, (app) => app.outbox.retry(id));
    }
    await time.pass(CALM_MS);
    checkNothingHeldIsLost(user, office, username);
    // A launch sweeps the files that a kill left behind, and asks after the older history too.
    user.phone.kill();
    await time.pass(MINUTE);
  }
}

/** Plays one scenario. It rejects with a `Violation`, which holds the trace, if a promise breaks. */
export async function simulate({ steps, jitter }: Scenario, office: Office): Promise<Timeline> {
  const time = new Timeline(jitter);
  const intentions = new Map<string, Intention>();
  const phone: Phone = new Phone(time, (launch) => network.adapterFor(launch));
  const monitor = new Monitor(time, phone, office, intentions);
  const network = new Network(time, phone, office, (request) => monitor.onRequest(request));
  const user = new User(time, phone, intentions, new Passwords(time, office));
  const play = { ...userSteps(user, office), ...faultSteps(time, phone, network, office) };
  phone.disk.onChange = (before, after) => monitor.onWrite(before, after);
  phone.onLaunch = (app) => monitor.onLaunch(app);

  office.reset(time);
  phone.start();
  await user.act('connect', (app) => app.session.connect('https://office.test'));
  await user.signIn(USERS[0]);

  for (const entry of steps) {
    const begin = () => {
      time.log(JSON.stringify(entry.step));
      return play[entry.step.name](entry.step as never);
    };
    if ('startsIn' in entry && entry.startsIn) time.after(entry.startsIn, begin);
    else await begin();
    await waitFor(entry.wait, time, monitor);
  }

  await time.pass(5 * SECOND);
  time.log('the faults stop');
  network.faults = [];
  phone.traps = [];
  await time.pass(CALM_MS);
  await finishSending(user, office);
  checkOutcome(user, office);
  await time.pass(0);
  return time;
}
