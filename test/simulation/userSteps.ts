import type { Capture } from '../../src/common/model/capture';
import type { ActionResult } from '../../src/common/outbox/outbox';
import type { Services } from '../../src/common/services';
import { addPage, revise } from './drafting';
import { documentsOf, sameContent, type Intention } from './intentions';
import { USERS, type Office } from './office';
import type { UserStep } from './scenario';
import { SECOND } from './timeline';
import type { User } from './user';

type Steps = { [Step in UserStep as Step['name']]: (step: Step) => Promise<unknown> };

const isUnsent = ({ state }: Capture) => state !== 'sent' && state !== 'deleted';
const isEditable = ({ state }: Capture) => state === 'failed' || state === 'draft';
const wentAhead = (result: ActionResult) => result === 'done';
/** Enough for a few writes, and less than any wait for the server that a user would notice. */
const WRITES_MS = 2 * SECOND;

export function userSteps(user: User, office: Office): Steps {
  const { time, phone, intentions } = user;

  function intend(id: string, username: string): Intention {
    const intention = { id, username, label: `job${intentions.size + 1}`, mayArrive: [] };
    intentions.set(id, intention);
    return intention;
  }

  /** Switching user and signing out both promise that the token stops working, now or later. */
  async function leave(what: string, action: (app: Services) => Promise<void>) {
    const signedIn = await user.username();
    const { tokens } = phone.disk;
    const outcome = await user.changeUser(what, action);
    if (signedIn && typeof outcome === 'object') office.toRevoke.push(...tokens);
    return outcome;
  }

  function heed(action: string, intention: Intention, result?: ActionResult): void {
    time.reach(`${action}: ${result}`, result);
    if (result === 'alreadySent') time.require(intention.sent, 'already sent means sent');
  }

  return {
    async capture({ kind, pagesKb, ...revision }) {
      const username = await user.username();
      if (!username) return user.signIn(USERS[0]);
      const intention = intend(phone.newId(), username);
      for (const kb of pagesKb) await addPage(user, intention, kind, kb);
      return revise(user, intention, revision);
    },

    async edit({ pick, ...revision }) {
      const intention = await user.choose(
        pick,
        (it) => isEditable(it) && it.mayHaveArrived,
        isEditable,
      );
      if (!intention?.look) return;
      const wanted = { ...intention.look, saved: false };
      const { id } = intention;
      intention.reopened ||= intention.look.saved;
      const result = await user.change(
        intention,
        wanted,
        'edit',
        (app) => app.outbox.edit(id),
        wentAhead,
      );
      heed('edit', intention, result);
      if (intention.look.saved) return;
      time.reach('edited with the outcome unknown', phone.disk.captures.get(id)?.mayHaveArrived);
      await revise(user, intention, revision);
    },

    async delete({ pick }) {
      const intention = await user.choose(
        pick,
        (it) => isUnsent(it) && it.mayHaveArrived,
        isUnsent,
      );
      if (!intention) return;
      const { id } = intention;
      time.reach('deleted while sending', phone.disk.captures.get(id)?.state === 'sending');
      const [began, suspensions] = [time.now, phone.suspensions];
      const result = await user.change(
        intention,
        undefined,
        'delete',
        (app) => app.outbox.delete(id),
        wentAhead,
      );
      heed('delete', intention, result);
      const wasQuick = time.now - began < WRITES_MS || phone.suspensions > suspensions;
      time.require(wasQuick, 'Delete does not wait for the server');
    },

    async retry({ pick, withSendAll }) {
      const intention = await user.choose(pick, ({ state }) => state === 'failed');
      await user.act('retry', ({ outbox }) =>
        Promise.all([intention && outbox.retry(intention.id), withSendAll && outbox.sendAll()]),
      );
    },

    async settleDifference({ pick, correct, ...revision }) {
      const isFlagged = (it: Capture) => it.state === 'sent' && it.lateEdits;
      const first = await user.choose(pick, isFlagged);
      const flagged = phone.disk.captures.get(first?.id ?? '');
      if (!first || !flagged?.lateEdits) return;
      const unsent = phone.disk.readPageContent(flagged.lateEdits);
      time.require(sameContent(unsent, first.unsent), "a flagged item keeps the user's version");
      if (!correct) return user.act('dismiss', (app) => app.outbox.dismissDifference(first.id));
      await user.act(`correct ${first.label}`, (app) => app.outbox.draftCorrection(first.id));
      const draft = [...phone.disk.captures.values()].find(({ id }) => !intentions.has(id));
      const stillFlagged = phone.disk.captures.get(first.id)?.lateEdits;
      time.require(!draft !== !stillFlagged, 'a correction takes the place of the flag');
      if (!draft) return;
      const correction = intend(draft.id, first.username);
      correction.corrects = documentsOf(first, office.everReceived)[0]?.serverDocId;
      correction.original = documentsOf(first, office.everReceived).at(-1);
      correction.look = { ...unsent, saved: false };
      user.checkKept(correction);
      return revise(user, correction, revision);
    },

    signIn: (step) => user.signIn(USERS[step.user] ?? USERS[0]),

    /** With no next user, the phone stays at Sign-in. */
    async switchUser({ nextUser }) {
      const username = await user.username();
      const own = [...intentions.values()].filter((it) => it.username === username);
      await leave('switch user', (app) => app.session.switchUser());
      time.reach(
        'switched user with work unsent',
        own.some((it) => it.look?.saved && !it.sent),
      );
      own.forEach((intention) => user.checkKept(intention));
      const next = USERS[nextUser];
      if (next) await user.signIn(next);
    },

    async comeBackOffline(step) {
      const username = USERS[step.user] ?? USERS[0];
      await leave('switch user', (app) => app.session.switchUser());
      phone.setConnection('offline');
      time.after(step.lasting, () => phone.setConnection('wifi'));
      for (let tries = 0; tries < step.typos; tries++) {
        await user.givePassword(username, 'a guess');
        await user.act('continue offline', (app) => app.session.continueOffline());
        if (step.restarts) phone.kill();
      }
      await user.signIn(username);
    },

    async signOut({ nextUser }) {
      const username = await user.username();
      const outcome = await leave('sign out', (app) => app.signOut());
      for (const intention of intentions.values()) {
        if (intention.username !== username || intention.sent || !intention.look) continue;
        time.reach('signed out with work unsent', intention.look.saved);
        if (typeof outcome === 'object' || !user.lookOf(intention.id)) intention.look = undefined;
      }
      await user.signIn(USERS[nextUser] ?? USERS[0]);
    },

    dismissLoss: () =>
      user.act('dismiss the losses', (app) => app.outbox.dismissLoss([...intentions.keys()])),

    wifiOnly: ({ on }) =>
      user.act(`Wi-Fi only ${on}`, (app) => app.settings.update({ wifiOnly: on })),
  };
}
