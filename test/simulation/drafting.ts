import { toDay } from '../../src/common/utils/days';
import type { PageProblem } from '../../src/common/drafts/pages';
import type { DocKind } from '../../src/common/model/docTypes';
import type { Services } from '../../src/common/services';
import type { Intention, Look } from './intentions';
import { pictureOf } from './pictures';
import type { Change, Revision } from './scenario';
import type { User } from './user';

const BLANK: Look = { values: {}, pages: [], saved: false };
const noProblems = (problems: PageProblem[]) => problems.length === 0;

function textKeyOf(kind: DocKind): string {
  return kind === 'cc_receipt' ? 'merchant' : 'note';
}

/** A mark that no other picture or text of the run has. */
function fresh({ time }: User, { label }: Intention): string {
  return `${label}-${time.trace.length}`;
}

export async function addPage(user: User, intention: Intention, kind: DocKind, kb: number) {
  // After a kill, a user whom the server has turned away finds Sign-in, and no camera.
  if ((await user.username()) !== intention.username) return;
  const { id, look = BLANK } = intention;
  const picture = pictureOf(fresh(user, intention), kb);
  const wanted = { ...look, pages: [...look.pages, picture.uri] };
  const shoot = (app: Services) => app.pages.shoot({ id, kind }, async () => picture);
  await user.change(intention, wanted, 'add a page to', shoot, noProblems);
}

async function apply(user: User, intention: Intention, { how, pick }: Change): Promise<void> {
  const { id, look } = intention;
  const draft = user.phone.disk.captures.get(id);
  if (!look || draft?.state !== 'draft') return;
  const at = pick % look.pages.length;
  const pageId = draft.pages[at]?.id ?? '';
  const mark = look.pages[at] ?? '';
  const others = look.pages.toSpliced(at, 1);
  const change = (
    wanted: Partial<Look>,
    action: (app: Services) => Promise<PageProblem[] | void>,
  ) =>
    user.change(intention, { ...look, ...wanted }, how, action, (said) => noProblems(said ?? []));

  switch (how) {
    case 'add':
      return addPage(user, intention, draft.kind, 20);
    case 'rotate':
      return void (await change({ pages: look.pages.with(at, `${mark}>`) }, (app) =>
        app.pages.rotate(draft, pageId),
      ));
    case 'retake': {
      const picture = pictureOf(fresh(user, intention), 20);
      return void (await change({ pages: look.pages.with(at, picture.uri) }, (app) =>
        app.pages.retake(draft, pageId, async () => picture),
      ));
    }
    case 'remove':
      if (others.length > 0) await change({ pages: others }, (app) => app.pages.remove(id, pageId));
      return;
    case 'move':
      return void (await change({ pages: [mark, ...others] }, (app) =>
        app.pages.move(id, pageId, 0),
      ));
    case 'type': {
      const field = {
        key: textKeyOf(draft.kind),
        label: '',
        type: 'text',
        required: false,
      } as const;
      const text = fresh(user, intention);
      await change({ values: { ...look.values, [field.key]: text } }, (app) =>
        app.drafts.typeField(id, field, text),
      );
    }
  }
}

async function save(user: User, intention: Intention, taps: number): Promise<void> {
  await user.app();
  const { id, label, look } = intention;
  const draft = user.phone.disk.captures.get(id);
  if (!look || draft?.state !== 'draft') return;
  const receipt = { merchant: 'Depot', total: '42.50' };
  const values = {
    ...(draft.kind === 'cc_receipt' && receipt),
    ...look.values,
    ...(draft.kind === 'cc_receipt' && { date: toDay(user.phone.now()) }),
    jobNumber: label,
  };
  const wanted = { ...look, values, saved: true };
  const tap = (app: Services) => app.drafts.save(id, values);
  await user.change(
    intention,
    wanted,
    'save',
    // The second tap is made for its effect: it either finds the draft saved, or saves it.
    (app) => (taps === 1 ? tap(app) : Promise.any([tap(app), tap(app)]).catch(() => tap(app))),
    ({ outcome }) => outcome === 'saved',
  );
  if (intention.look?.saved) intention.mayArrive.push(wanted);
}

export async function revise(user: User, intention: Intention, { changes, ending }: Revision) {
  const closeForm = (await user.app()).outbox.keepDraftOpen(intention.id);
  for (const change of changes) await apply(user, intention, change);
  if (ending !== 'leave') await save(user, intention, ending === 'saveTwice' ? 2 : 1);
  closeForm();
}
