import type { Capture } from '../../src/common/capture/model';
import type { ActionResult } from '../../src/common/outbox/outbox';
import { addPage, revise } from './drafting';
import { documentsOf, type Intention } from './intentions';
import { USERS, type Office } from './office';
import type { UserStep } from './scenario';
import type { User } from './user';

type Steps = { [Step in UserStep as Step['name']]: (step: Step) => Promise<unknown> };

const isUnsent = ({ state }: Capture) => state !== 'sent';
const isEditable = ({ state }: Capture) => state === 'failed' || state === 'draft';
const wentAhead = (result: ActionResult) => result === 'done' || result === 'mayStillArrive';

export function userSteps(user: User, office: Office): Steps {
  const { time, phone, intentions } = user;

  function intend(id: string, username: string): Intention {
    const intention = { id, username, label: `job${intentions.size + 1}`, mayArrive: [] };
    intentions.set(id, intention);
    return intention;
  }

  /** Going ahead with no notice promises that nothing saved so far will reach the office. */
  function heed(action: string, intention: Intention, result?: ActionResult): void {
    time.reach(`${action}: ${result}`, result);
    if (result === 'alreadySent') time.require(intention.sent, 'already sent means sent');
    if (result !== 'done') return;
    time.require(documentsOf(intention, office).length === 0, `${action} gives due notice`);
    intention.mayArrive = [];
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
      const intention = await user.choose(pick, (it) => isEditable(it) && it.doubt, isEditable);
      if (!intention?.look) return;
      const wanted = { ...intention.look, saved: false };
      const { id } = intention;
      const result = await user.change(
        intention,
        wanted,
        'edit',
        (app) => app.outbox.edit(id),
        wentAhead,
      );
      heed('edit', intention, result);
      if (intention.look.saved) return;
      intention.reopenedInDoubt = intention.mayArrive.length > 0;
      await revise(user, intention, revision);
    },

    async delete({ pick }) {
      const intention = await user.choose(pick, (it) => it.doubt, isUnsent);
      if (!intention) return;
      const { id } = intention;
      time.reach('deleted while sending', phone.disk.captures.get(id)?.state === 'sending');
      const result = await user.change(
        intention,
        undefined,
        'delete',
        (app) => app.outbox.delete(id),
        wentAhead,
      );
      heed('delete', intention, result);
    },

    async retry({ pick, withSendAll }) {
      const intention = await user.choose(pick, ({ state }) => state === 'failed');
      await user.act('retry', ({ outbox }) =>
        Promise.all([intention && outbox.retry(intention.id), withSendAll && outbox.sendAll()]),
      );
    },

    async settleDifference({ pick, correct, ...revision }) {
      const first = await user.choose(pick, (it) => it.contentDiffers);
      if (!first) return;
      user.time.require(
        user.sees(first, first.look && { ...first.look, saved: true }),
        'a flagged item keeps its pages',
      );
      if (!correct) return user.act('dismiss', (app) => app.outbox.dismissDifference(first.id));
      await user.act(`correct ${first.label}`, (app) => app.outbox.draftCorrection(first.id));
      const draft = [...phone.disk.captures.values()].find(({ id }) => !intentions.has(id));
      const stillFlagged = phone.disk.captures.get(first.id)?.contentDiffers;
      time.require(!draft !== !stillFlagged, 'a correction takes the place of the flag');
      if (!draft) return;
      const correction = intend(draft.id, first.username);
      correction.corrects = documentsOf(first, office)[0]?.serverDocId;
      correction.look = first.look && { ...first.look, saved: false };
      user.checkKept(correction);
      return revise(user, correction, revision);
    },

    signIn: (step) => user.signIn(USERS[step.user] ?? USERS[0]),

    async signOut({ nextUser }) {
      const username = await user.username();
      const outcome = await user.act('sign out', (app) => app.signOut());
      for (const intention of intentions.values()) {
        if (intention.username !== username || intention.sent || !intention.look) continue;
        time.reach('signed out with work unsent', intention.look.saved);
        if (typeof outcome === 'object' || !user.lookOf(intention.id)) intention.look = undefined;
      }
      await user.signIn(USERS[nextUser] ?? USERS[0]);
    },

    wifiOnly: ({ on }) =>
      user.act(`Wi-Fi only ${on}`, (app) => app.settings.update({ wifiOnly: on })),
  };
}
