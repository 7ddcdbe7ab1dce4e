import { sendProblemText } from '../../src/common/format/sendProblem';
import { problem } from '../node/faultProxy';
import { ANY, CREATE, DAY, eventually, INFO, MINUTE, newRig, PAGE, SECOND } from './rig';

const waitOf = ({ retryAt, updatedAt }) => Date.parse(retryAt) - Date.parse(updatedAt);

test('retries come after 1, 5 and 15 minutes, across restarts, and then only by hand', async () => {
  const rig = await newRig();
  const lift = rig.proxy.inject(PAGE, { status: 500 });
  const id = await rig.save();
  for (const [failures, minutes] of [1, 5, 15].entries()) {
    await rig.until(() => expect(rig.item(id).attemptCount).toBe(failures + 1));
    expect(waitOf(rig.item(id))).toBe(minutes * MINUTE);
    await rig.relaunch();
    rig.clock.advance(minutes * MINUTE - 5 * SECOND);
    expect(rig.item(id).state).toBe('failed');
    rig.clock.advance(5 * SECOND);
  }
  await rig.until(() => expect(rig.item(id).attemptCount).toBe(4));
  expect(rig.item(id).retryAt).toBeUndefined();

  lift();
  // While the server counts as unreachable, a day holds thousands of probes.
  await rig.pauses(null);
  rig.clock.advance(DAY);
  expect(rig.proxy.count(PAGE)).toBe(4);
  await rig.app.outbox.retry(id);
  await rig.reaches(id, 'sent');
});

test.each([
  [429, '600', 10 * MINUTE],
  [503, '5', MINUTE],
  [408, 'soon', MINUTE],
])('a %i with Retry-After %s waits %i ms', async (status, retryAfter, waitMs) => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, { status, headers: { 'retry-after': retryAfter } });
  expect(waitOf(await rig.reaches(await rig.save(), 'failed'))).toBe(waitMs);
});

test('one dead zone costs one attempt, and the rest wait for the probe', async () => {
  const rig = await newRig();
  const ids = [await rig.saveOffline(), await rig.save(), await rig.save(), await rig.save()];
  const attempts = () => ids.reduce((sum, id) => sum + rig.item(id).attemptCount, 0);
  const lift = rig.proxy.inject(ANY, 'dropRequest');
  rig.device.setConnection('other');
  await rig.until(() => expect([rig.pause(), attempts()]).toEqual(['unreachable', 1]));

  for (let round = 0; round < 4; round++) {
    const probes = rig.proxy.count(INFO);
    rig.clock.advance(30 * SECOND);
    await rig.until(() => expect(rig.proxy.count(INFO)).toBeGreaterThan(probes));
  }
  await rig.until(() =>
    expect(ids.map((id) => rig.item(id).state)).toEqual(ids.map(() => 'queued')),
  );

  lift();
  rig.clock.advance(30 * SECOND);
  for (const id of ids) await rig.reaches(id, 'sent');
  expect(attempts()).toBe(1);
});

test('documents whose replies keep being cut do not excuse each other from the backoff', async () => {
  const rig = await newRig();
  const ids = [await rig.saveOffline(), await rig.save(), await rig.save()];
  rig.proxy.inject(CREATE, 'dropReply');
  rig.device.setConnection('other');
  await eventually(
    () => expect(ids.map((id) => rig.item(id).attemptCount)).toEqual([1, 1, 1]),
    () => rig.clock.advance(SECOND / 20),
  );
  expect(ids.map((id) => waitOf(rig.item(id)))).toEqual([MINUTE, MINUTE, MINUTE]);
});

test('when the server stops reading, our timer cancels and the queue moves on', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, 'stall', { times: 1 });
  const stuck = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));
  await rig.reaches(await rig.save(), 'sent');
  rig.clock.advance(35 * SECOND);
  expect((await rig.reaches(stuck, 'sent')).attemptCount).toBe(0);
});

test('a request that gets nowhere in 30 s costs an attempt', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, 'stall');
  const id = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));
  rig.clock.advance(30 * SECOND);
  expect(sendProblemText((await rig.reaches(id, 'failed')).lastError)).toMatch(/in time/);
});

test('a timeout while the app was suspended costs no attempt', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, 'stall', { times: 1 });
  const id = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));
  rig.device.setForeground(false);
  rig.clock.advance(35 * SECOND);
  rig.device.setForeground(true);
  expect((await rig.reaches(id, 'sent')).attemptCount).toBe(0);
});

test('a timeout costs no attempt after pages that had expired went again', async () => {
  const rig = await newRig();
  rig.proxy.inject(CREATE, 'stall', { times: 1 });
  const id = await rig.save();
  await rig.until(() => expect(rig.proxy.count(CREATE)).toBe(1));
  await rig.app.session.switchUser();
  await rig.reaches(id, 'queued');
  await rig.server.advanceClock(100 * DAY);

  rig.proxy.inject(CREATE, 'stall', { skip: 1, times: 1 });
  await rig.signIn();
  await rig.until(() => expect([rig.proxy.count(PAGE), rig.proxy.count(CREATE)]).toEqual([2, 3]));
  rig.clock.advance(30 * SECOND);
  await rig.until(() => expect(rig.item(id).state).toMatch(/sent|failed/));
  expect(rig.item(id)).toMatchObject({ state: 'sent', attemptCount: 0 });
});

test('a link that is lost while the server is full costs one attempt, not two', async () => {
  const rig = await newRig();
  rig.proxy.inject(PAGE, 'stall', { times: 1 });
  const stalled = await rig.save();
  await rig.until(() => expect(rig.proxy.count(PAGE)).toBe(1));
  rig.clock.advance(20 * SECOND);
  rig.proxy.inject(PAGE, problem(507, 'storage_full'), { times: 1 });
  const waiting = await rig.save();
  await rig.pauses('serverFull');
  await rig.reaches(waiting, 'queued');

  rig.proxy.inject(ANY, { status: 502 });
  rig.clock.advance(10 * SECOND);
  await rig.reaches(stalled, 'failed');
  rig.clock.advance(30 * SECOND);
  await rig.pauses('unreachable');
  await rig.until(() => expect(rig.item(waiting).state).not.toBe('sending'));
  expect(rig.item(waiting)).toMatchObject({ state: 'queued', attemptCount: 0 });
});

test('each kind of error has its own text, which survives a restart', async () => {
  const rig = await newRig();
  const cases = [
    [PAGE, 'dropRequest', /connection was lost/, false],
    [PAGE, problem(500, 'server_error'), /problem \(error 500/, false],
    [PAGE, { status: 502 }, /unavailable/, false],
    [PAGE, problem(429, 'rate_limited'), /busy/, false],
    [PAGE, problem(429, 'quota_exceeded', { detail: 'Of 500.' }), /quota.*Of 500/, false],
    [PAGE, { status: 200 }, /login page/, false],
    [CREATE, { status: 200, body: { ok: true } }, /login page/, false],
    [CREATE, { status: 302, headers: { location: '/login' } }, /redirected/, false],
    [PAGE, { status: 413 }, /size limit/, true],
    [PAGE, problem(415, 'not_jpeg'), /retake/, true],
    [PAGE, { status: 403, body: { reason: 'Blocked' } }, /login page/, false],
    [PAGE, problem(403, 'a_later_reason'), /refused this document \(error 403\)/, true],
    [CREATE, problem(403, 'kind_disabled'), /turned off/, true],
    [
      CREATE,
      problem(422, 'invalid_fields', {
        fields: { note: 'Too long', jobNumber: 'Reworded' },
        fieldErrors: { note: { code: 'aLaterCode' }, jobNumber: { code: 'tooLong', maxLength: 9 } },
      }),
      /Note: Too long\. Job number: Use 9 characters or fewer/,
      true,
    ],
  ];
  const ids = [];
  for (const [match, fault] of cases) {
    const lift = rig.proxy.inject(match, fault);
    ids.push(await rig.save());
    await rig.reaches(ids.at(-1), 'failed');
    lift();
  }
  await rig.reaches(await rig.save(), 'sent');

  await rig.relaunch();
  cases.forEach(([, , text, needsUser], at) => {
    const { lastError, retryAt } = rig.item(ids[at]);
    expect([sendProblemText(lastError), !retryAt]).toEqual([
      expect.stringMatching(text),
      needsUser,
    ]);
  });
  expect(rig.app.session.state.getState().access).toBe('granted');
  expect(rig.proxy.count(/\/login/)).toBe(0);

  await rig.app.outbox.sendAll();
  for (const [at, [, , text, needsUser]] of cases.entries()) {
    // Send all also tries a kind that the profile shows to be on.
    await rig.reaches(ids[at], needsUser && !text.test('turned off') ? 'failed' : 'sent');
  }
});
