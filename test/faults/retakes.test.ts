import { newRig } from './rig';

test("a later server's retake of a new kind is skipped, and the others are kept", async () => {
  const rig = await newRig();
  const known = {
    serverDocId: '20270105-A8ACPX6NQP',
    kind: 'job_photo',
    fieldValues: { jobNumber: '1040' },
    note: 'The meter is out of focus',
    askedBy: 'clerk',
    askedAt: '2027-01-05T10:00:00.000Z',
  };
  const body = { retakes: [{ ...known, kind: 'timesheet' }, known] };
  rig.proxy.inject(/^GET .*\/retakes$/, { status: 200, body });

  expect(await rig.app.session.api().retakes()).toEqual({ retakes: [known] });
});
