import type { Capture } from '../../src/common/model/capture';
import { documentsOf, sameContent, type Intention } from './intentions';
import type { Office } from './office';
import type { Phone } from './phone';
import { DAY, type Timeline } from './timeline';

/** Checks what the phone shows as sent against what the office has. */
export class History {
  /** By request id, the phone's time when the server last said that it has the document. */
  private readonly confirmedAt = new Map<string, number>();

  constructor(
    private readonly time: Timeline,
    private readonly phone: Phone,
    private readonly office: Office,
  ) {
    office.onConfirmed = (requestId) => this.confirmedAt.set(requestId, phone.now());
  }

  onWrite(intention: Intention, before?: Capture, after?: Capture): void {
    if (before?.state === 'sent') {
      if (!after) this.checkCleanUp(before);
      else if (after.state === 'sent') this.checkStaysSent(intention, before, after);
      else this.checkSentAgain(intention, before, after);
    } else if (before && after?.state === 'sent') this.checkArrival(intention, before, after);
  }

  /** The clock may have been set back while the write was on its way to the disk. */
  private isOlderThan(days: number, { sentAt = '' }: Capture): boolean {
    return this.phone.clockJumpedBack || this.phone.now() - Date.parse(sentAt) >= days * DAY;
  }

  private wasConfirmedAfter(days: number, { clientRequestId, sentAt = '' }: Capture): boolean {
    const at = this.confirmedAt.get(clientRequestId);
    return (
      at !== undefined && (this.phone.clockJumpedBack || at - Date.parse(sentAt) >= days * DAY)
    );
  }

  /** A restore can fall between the server's answer and the write, so any earlier arrival counts. */
  private checkShown(intention: Intention, capture: Capture): void {
    const { values, pages } = this.phone.disk.readPageContent(capture);
    const isTrue = documentsOf(intention, this.office.everReceived).some(
      (document) =>
        document.serverDocId === capture.serverDocId &&
        document.receivedAt === capture.receivedAt &&
        sameContent(document, { values, pages: pages.length > 0 ? pages : document.pages }),
    );
    this.time.require(isTrue, `${intention.label} shows the office's id, time, values and pages`);
  }

  private checkArrival(intention: Intention, before: Capture, after: Capture): void {
    const { time, phone } = this;
    this.checkShown(intention, after);
    intention.sent = true;
    time.reach('correction sent', after.corrects);
    time.reach('a draft learned that it had arrived', before.state === 'draft');
    if (before.state === 'deleted') {
      time.reach('deleted too late', true);
      return time.require(after.deletedTooLate, 'a delete that came too late says so');
    }
    const own = phone.disk.readPageContent(before);
    const isKept = [after, after.lateEdits].some(
      (version) => version && sameContent(own, phone.disk.readPageContent(version)),
    );
    time.require(isKept, "the user's version is the office's, or is kept beside it");
    if (before.lateEdits) return this.checkLateEdits(intention, after);
    if (!after.lateEdits) return;
    time.reach('flagged as differing', true);
    time.require(intention.reopened, 'only an edited item is flagged');
    intention.unsent = own;
    intention.unsentBeside = phone.disk.readPageContent(after);
  }

  /** A flagged item has arrived again after a restore, perhaps in a newer version. */
  private checkLateEdits(intention: Intention, after: Capture): void {
    const { time, phone } = this;
    const office = phone.disk.readPageContent(after);
    if (sameContent(office, intention.unsentBeside))
      return time.require(after.lateEdits, 'a flag outlasts a second sending');
    intention.unsentBeside = office;
    intention.unsent = after.lateEdits && phone.disk.readPageContent(after.lateEdits);
  }

  private checkStaysSent(intention: Intention, before: Capture, after: Capture): void {
    this.checkShown(intention, after);
    this.time.reach('lost, with no pages left to send', after.lost);
    const keepsPages =
      after.pages.length >= before.pages.length || this.wasConfirmedAfter(7, before);
    this.time.require(keepsPages, 'pages stay until the server confirms them after 7 days');
  }

  private checkSentAgain(intention: Intention, before: Capture, after: Capture): void {
    const { time, phone, office } = this;
    const content = phone.disk.readPageContent(after);
    time.require(office.restores > 0, 'only a restore takes an item out of `sent`');
    const isSame = sameContent(content, phone.disk.readPageContent(before));
    time.require(isSame && after.state === 'queued', 'a lost document goes again as it was');
    time.reach('sent again after a restore', true);
    time.reach(
      'sent again after more than 7 days',
      !phone.clockJumpedBack && this.isOlderThan(7, before),
    );
    intention.sent = false;
    intention.look = { ...content, saved: true };
  }

  private checkCleanUp(before: Capture): void {
    this.time.reach('history cleaned up', true);
    const isDue = this.isOlderThan(30, before) && !before.lateEdits;
    this.time.require(isDue, 'only old, settled history is removed');
    const isAccountedFor = before.lost === 'seen' || this.wasConfirmedAfter(30, before);
    this.time.require(
      isAccountedFor,
      'history stays until the server confirms it, or its loss is seen',
    );
  }
}
