import fc from 'fast-check';
import { DAY, MINUTE, SECOND } from './timeline';

const one = fc.constantFrom;
const step = <const Name extends string, Shape extends object>(
  weight: number,
  name: Name,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) => ({
  weight,
  arbitrary: fc.record<Shape>(shape).map((details) => ({ name, ...details })),
});

/** Chooses among whatever the step can apply to at the time. */
const pick = fc.nat(5);
const lasting = one(300, 5 * SECOND, 45 * SECOND, 3 * MINUTE, 25 * MINUTE);
/** Mostly small, since the bytes really travel and are hashed. */
const pageKb = one(5, 5, 5, 20, 20, 60, 200, 600);
const call = one('page', 'page', 'offset', 'create', 'create', 'create', 'status', 'cancel', 'any');

const change = fc.record({ how: one('add', 'rotate', 'retake', 'remove', 'move', 'type'), pick });
const ending = one('save', 'save', 'save', 'save', 'saveTwice', 'leave');
const revision = { changes: fc.array(change, { maxLength: 3 }), ending };

const capture = step(12, 'capture', {
  kind: one('job_photo', 'job_photo', 'cc_receipt'),
  pagesKb: fc.array(pageKb, { minLength: 1, maxLength: 4 }),
  ...revision,
});
const edit = step(8, 'edit', { pick, ...revision });
const remove = step(4, 'delete', { pick });
const settle = step(3, 'settleDifference', { pick, correct: one(true, true, false), ...revision });

const dismissLoss = step(1, 'dismissLoss', {});

const userStep = fc.oneof(
  dismissLoss,
  capture,
  edit,
  remove,
  settle,
  step(3, 'retry', { pick, withSendAll: fc.boolean() }),
  step(2, 'signIn', { user: fc.nat(1) }),
  step(2, 'switchUser', { nextUser: fc.nat(2) }),
  step(2, 'comeBackOffline', {
    user: fc.nat(1),
    typos: one(0, 0, 1, 3, 10, 10),
    restarts: fc.boolean(),
    lasting,
  }),
  step(1, 'signOut', { nextUser: fc.nat(1) }),
  step(1, 'wifiOnly', { on: fc.boolean() }),
);

const requestFault = one(
  'requestLost',
  'replyLost',
  'replyLost',
  'replyNeverComes',
  'arrivesLate',
  'arrivesLate',
  'cutInside',
  'stallInside',
  'serverError',
  'serverFull',
  'gatewayGivesUp',
  'busy',
  'loginPage',
);

const cutPages = step(4, 'cutPages', {
  fault: one('cutInside', 'cutInside', 'stallInside'),
  times: one(1, 2, 6, 20),
});
const portal = step(3, 'portal', {
  status: fc.oneof(
    one(200, 201, 204, 302, 401, 403, 404, 409, 426, 429, 507, 511),
    // A 413 is a proxy's limit on uploads, which by design waits for the user.
    fc.integer({ min: 200, max: 599 }).filter((status) => status !== 413),
  ),
  body: one('html', 'html', 'json', 'none'),
  lasting,
});
const restore = step(2, 'restore', { which: one('latest', 'latest', 'first'), lasting });

const pocket = step(3, 'pocket', {
  lasting: one(5 * SECOND, 45 * SECOND, 3 * MINUTE, 25 * MINUTE),
  evicts: fc.boolean(),
  runsEvery: one(2 * SECOND, 40 * SECOND, 10 * MINUTE),
  runBudget: one(2 * SECOND, 30 * SECOND, 10 * MINUTE),
});

const lieClosed = step(1, 'lieClosed', { days: one(8, 8, 40) });

const faultStep = fc.oneof(
  lieClosed,
  pocket,
  cutPages,
  portal,
  restore,
  step(2, 'backUp', {}),
  step(2, 'restartServer', { lasting }),
  step(14, 'breakRequests', { call, fault: requestFault, times: one(1, 1, 2, 6, 20) }),
  step(4, 'killAtWrite', { skip: fc.nat(12), landed: fc.boolean() }),
  step(3, 'killAtRequest', { call, answered: fc.boolean() }),
  step(2, 'failWrite', { skip: fc.nat(12) }),
  step(2, 'fillDisk', { lasting }),
  step(3, 'changeNetwork', { to: one('offline', 'offline', 'other'), lasting }),
  step(2, 'deadZone', { silent: fc.boolean(), lasting }),
  step(2, 'suspend', { lasting }),
  step(1, 'endSessions', {}),
  step(1, 'unlicense', { user: fc.nat(1), lasting }),
  step(1, 'disableKinds', { user: fc.nat(1), lasting }),
  step(3, 'expirePages', {}),
  step(2, 'jumpClock', { by: one(-400 * DAY, -10 * MINUTE, 10 * MINUTE, 8 * DAY, 400 * DAY) }),
);

const MOMENTS = ['page', 'create', 'failure'] as const;
export type Wait = number | (typeof MOMENTS)[number];
/** What is waited for after a step: a time, or a moment at which things are delicate. */
const wait = one<Wait[]>(0, 0, 40, 700, 5 * SECOND, 70 * SECOND, 25 * MINUTE, ...MOMENTS);

const anyStep = fc.oneof(
  fc.record({ step: userStep, wait }),
  // A fault that starts later falls in the middle of the next action.
  fc.record({ step: faultStep, startsIn: one(0, 0, 50, 400, 2 * SECOND), wait }),
);

const atOnce = <Step>(source: fc.Arbitrary<Step>, then: Wait = 0) =>
  source.map((step) => ({ step, startsIn: 0, wait: then }));
const breaking = (name: CallName, fault: fc.Arbitrary<RequestFault>, times = 1) =>
  atOnce(step(1, 'breakRequests', { call: one(name), fault, times: one(times) }).arbitrary);

/** Chance alone seldom lines these up: an unanswered create call, then second thoughts. */
const secondThoughts = fc.tuple(
  // The first cut is free, since the pages went just before it.
  breaking('create', one('replyLost', 'replyNeverComes', 'arrivesLate', 'arrivesLate'), 2),
  atOnce(capture.arbitrary, 'failure'),
  fc.oneof(
    breaking('status', requestFault),
    breaking('status', one('requestLost'), 2),
    breaking('cancel', requestFault),
    anyStep,
  ),
  fc.record({ step: fc.oneof(edit, remove), wait }),
  fc.oneof(
    anyStep,
    atOnce(fc.constant({ name: 'retry', pick: 0, withSendAll: true } as const), 70 * SECOND),
  ),
  fc.record({ step: settle.arbitrary, wait }),
);

/** Nor these: a page that is half at the server, or a document just sent, as things go wrong. */
const badMoment = fc.tuple(
  fc.oneof(atOnce(cutPages.arbitrary), breaking('create', one('replyLost')), anyStep),
  fc.record({ step: capture.arbitrary, wait: one<Wait[]>('page', 'create', 5 * SECOND) }),
  fc.record({
    step: fc.oneof(restore, portal, pocket, step(2, 'restartServer', { lasting: one(300) })),
    startsIn: one(0, 400, 2 * SECOND),
    wait,
  }),
);

/** Nor this: a restore, before or after the phone has lain closed until its pages are due to go. */
const lateRestore = fc.tuple(
  atOnce(step(1, 'backUp', {}).arbitrary),
  atOnce(capture.arbitrary, 70 * SECOND),
  fc.oneof(atOnce(lieClosed.arbitrary, 70 * SECOND), anyStep),
  atOnce(restore.arbitrary),
  atOnce(lieClosed.arbitrary, 25 * MINUTE),
  fc.oneof(atOnce(dismissLoss.arbitrary), anyStep),
);

/** Nor this: a right that goes between Save and the create call, whoever is signed in. */
const withdrawal = one('disableKinds', 'unlicense').chain((name) => {
  const withdraw = (user: number) => atOnce(step(1, name, { user: one(user), lasting }).arbitrary);
  return fc.tuple(atOnce(capture.arbitrary), withdraw(0), withdraw(1));
});

/** Nor this: the app is put away at Save, and is opened again as a background run sends. */
const briefPocket = fc.tuple(
  atOnce(capture.arbitrary),
  atOnce(
    pocket.arbitrary.map((habits) => ({ ...habits, lasting: 4500, runsEvery: 2 * SECOND })),
    5 * SECOND,
  ),
);

/** Nor this: a Delete that cannot be stored. */
const fullDisk = fc.tuple(
  atOnce(capture.arbitrary),
  atOnce(step(1, 'fillDisk', { lasting: one(5 * SECOND) }).arbitrary),
  atOnce(remove.arbitrary, 5 * SECOND),
);

/** Nor this: a retry with no page left to send, and so no progress, as the network changes. */
const interruptedRetry = fc.tuple(
  breaking('create', one('serverError')),
  atOnce(capture.arbitrary, 'failure'),
  atOnce(fc.constant({ name: 'retry', pick: 0, withSendAll: true } as const), 'create'),
  atOnce(step(1, 'changeNetwork', { to: one('other'), lasting }).arbitrary, 5 * SECOND),
);

/** Nor this: two documents that set off together, into a dead zone. */
const queueInDeadZone = fc.tuple(
  atOnce(
    step(1, 'changeNetwork', { to: one('offline'), lasting: one(45 * SECOND) }).arbitrary,
    700,
  ),
  atOnce(step(1, 'deadZone', { silent: fc.boolean(), lasting: one(3 * MINUTE) }).arbitrary),
  atOnce(capture.arbitrary),
  atOnce(capture.arbitrary, 'failure'),
);

/** Nor this: a document that is saved on cellular under "Wi-Fi only". */
const savedOnCellular = fc.tuple(
  atOnce(step(1, 'wifiOnly', { on: one(true) }).arbitrary),
  atOnce(step(1, 'changeNetwork', { to: one('other'), lasting }).arbitrary, 700),
  atOnce(capture.arbitrary, 5 * SECOND),
  atOnce(step(1, 'wifiOnly', { on: fc.boolean() }).arbitrary),
);

const episode = fc.oneof(
  { weight: 60, arbitrary: fc.tuple(anyStep) },
  { weight: 7, arbitrary: secondThoughts },
  { weight: 3, arbitrary: badMoment },
  { weight: 3, arbitrary: lateRestore },
  { weight: 2, arbitrary: withdrawal },
  { weight: 2, arbitrary: briefPocket },
  { weight: 1, arbitrary: fullDisk },
  { weight: 1, arbitrary: interruptedRetry },
  { weight: 1, arbitrary: queueInDeadZone },
  { weight: 1, arbitrary: savedOnCellular },
);

export const scenarios = fc.record({
  steps: fc.array(episode, { maxLength: 40, size: 'max' }).map((episodes) => episodes.flat()),
  /** Percentages, from which every delay is drawn in turn. */
  jitter: fc.array(fc.nat(100), { minLength: 17, maxLength: 17 }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Scenario = ValueOf<typeof scenarios>;
export type UserStep = ValueOf<typeof userStep>;
export type FaultStep = ValueOf<typeof faultStep>;
export type RequestFault = ValueOf<typeof requestFault>;
export type Change = ValueOf<typeof change>;
export type Revision = { changes: Change[]; ending: ValueOf<typeof ending> };
export type CallName = ValueOf<typeof call>;
