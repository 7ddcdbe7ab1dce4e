import { CREATE } from './rig';

export const STATUS = /^POST .*\/documents\/status$/;
export const CANCEL = /^POST .*\/cancel$/;

/** An item that the server has, though the phone never heard so. */
export async function unanswered(rig) {
  const lift = rig.proxy.inject(CREATE, 'dropReply');
  const id = await rig.save(2);
  await rig.reaches(id, 'failed');
  lift();
  return id;
}

/** Sent as job 1042, while the user's own version says 2000. */
export async function editedTooLate(rig) {
  const id = await unanswered(rig);
  rig.device.setConnection('offline');
  expect(await rig.app.outbox.edit(id)).toBe('done');
  await rig.app.drafts.save(id, { jobNumber: '2000' });
  rig.device.setConnection('wifi');
  await rig.reaches(id, 'sent');
  return id;
}
