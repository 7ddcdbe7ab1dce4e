import { fileNamesOf, type Capture } from '../../src/common/capture/model';
import { documentsOf, sameContent, type Intention } from './intentions';
import type { Observer, Request } from './network';
import type { Office, Reply } from './office';
import type { Phone } from './phone';
import { DAY, type Timeline } from './timeline';

/** Holds every write and every request to the outbox's promises, as it happens. */
export class Monitor {
  readonly counts = { page: 0, create: 0, failure: 0 };
  /** By page id, until the server says that it has dropped the page. */
  private readonly storedRefs = new Map<string, string>();
  /** By capture, the faults that its present attempt has met. */
  private readonly causes = new Map<string, object[]>();
  private readonly paidFor = new Set<object>();

  constructor(
    private readonly time: Timeline,
    private readonly phone: Phone,
    private readonly office: Office,
    private readonly intentions: Map<string, Intention>,
  ) {}

  onWrite(before?: Capture, after?: Capture): void {
    const { time, phone } = this;
    const intention = this.intentions.get((after ?? before)?.id ?? '');
    if (before?.state !== after?.state)
      time.log(`${intention?.label} is ${after?.state ?? 'gone'}`);
    if (before?.state === 'sent') this.checkStaysSent(before, after);
    if (!after) return;

    const hasFiles = fileNamesOf(after).every((name) => phone.disk.files.has(name));
    time.require(hasFiles, 'a record names only files that are stored');
    for (const { id, uploadedRef } of after.pages) {
      const isNew = uploadedRef !== before?.pages.find((page) => page.id === id)?.uploadedRef;
      if (uploadedRef && isNew) this.storedRefs.set(id, uploadedRef);
    }
    if (before && after.attemptCount > before.attemptCount) this.checkCharge(after);
    if (after.state !== 'sending') this.causes.delete(after.id);
    time.reach('waited at no cost', before?.state === 'sending' && after.state === 'queued');
    if (intention && before?.state !== 'sent' && after.state === 'sent') {
      this.checkArrival(after, intention);
    }
  }

  onRequest(request: Request): Observer {
    const id = this.checkRequest(request)?.id ?? '';
    const blame = (cause?: object) => {
      const causes = this.causes.get(id) ?? [];
      // A fault of its own is spent before one that it shares.
      this.causes.set(id, cause ? [...causes, cause] : [{}, ...causes]);
    };
    return { blame, handled: (reply) => this.onHandled(request, reply, id, blame) };
  }

  private checkRequest({ call, config }: Request): Capture | undefined {
    const { time, phone } = this;
    const captures = [...phone.disk.captures.values()];
    if (call === 'create') {
      this.counts.create++;
      const label = JSON.parse(config.data).fieldValues.jobNumber;
      const { id = '' } = [...this.intentions.values()].find((it) => it.label === label) ?? {};
      const capture = phone.disk.captures.get(id);
      time.require(capture?.doubt, 'a create call is on record before it is made');
      return capture;
    }
    if (call !== 'page') return undefined;
    this.counts.page++;
    const pageId = config.url?.split('/').pop() ?? '';
    const capture = captures.find(({ pages }) => pages.some(({ id }) => id === pageId));
    time.require(capture?.state === 'sending', 'a page goes only once `sending` is on record');
    time.require(!this.storedRefs.has(pageId), 'a page whose ref was stored does not go again');
    const onCellular = phone.reportedConnection === 'other';
    time.require(!(onCellular && phone.disk.wifiOnly), 'Wi-Fi only keeps pages off cellular');
    time.reach(
      'resumed a half-sent document',
      capture?.attemptCount && capture.pages.some((page) => page.uploadedRef),
    );
    return capture;
  }

  private onHandled({ call }: Request, reply: Reply, id: string, blame: () => void): void {
    const { time, office } = this;
    time.require(reply.status < 500 && reply.status !== 400, 'the server understands the app');
    if (call !== 'page' && call !== 'create') return;
    const { reason, refs = [] } = JSON.parse(reply.data);
    time.reach(`refused: ${reason}`, reason);
    if (reason === 'kind_disabled' || reason === 'unknown_refs') blame();
    for (const [pageId, ref] of this.storedRefs) {
      if (refs.includes(ref)) this.storedRefs.delete(pageId);
    }
    const intention = this.intentions.get(id);
    if (!intention || call !== 'create' || reason) return;
    time.require(documentsOf(intention, office).length === 1, 'a capture makes one document');
    time.reach('arrived after its deletion', !intention.look);
  }

  private checkStaysSent(before: Capture, after?: Capture): void {
    const { time, phone } = this;
    const ageDays = (phone.now() - Date.parse(before.sentAt ?? '')) / DAY;
    if (after) {
      const same = after.state === 'sent' && after.serverDocId === before.serverDocId;
      return time.require(same, 'nothing leaves `sent`');
    }
    time.reach('history cleaned up', true);
    // The clock may have been set back while the removal was on its way to the disk.
    const isOld = ageDays >= 30 || phone.clockJumpedBack;
    time.require(isOld && !before.contentDiffers, 'only old, settled history is removed');
  }

  private checkCharge({ id, retryAt, needsUser }: Capture): void {
    const cause = this.causes.get(id)?.find((it) => !this.paidFor.has(it));
    this.time.require(cause, 'waiting costs no attempts, and a dead zone only one');
    if (cause) this.paidFor.add(cause);
    this.counts.failure++;
    this.time.reach('ran out of automatic retries', !retryAt && !needsUser);
  }

  private checkArrival(capture: Capture, intention: Intention): void {
    const { time, phone, office } = this;
    const [document] = documentsOf(intention, office);
    time.require(document?.serverDocId === capture.serverDocId, 'what shows as sent has arrived');
    const content = phone.disk.contentOf(capture);
    if (capture.contentDiffers) {
      time.require(intention.reopenedInDoubt, 'only an edited item is flagged');
    } else time.require(sameContent(document, content), 'a difference is flagged');
    time.reach('flagged as differing', capture.contentDiffers);
    time.reach('correction sent', capture.corrects);
    intention.sent = true;
  }
}
