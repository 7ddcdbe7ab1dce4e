import { listFileNames, type Capture } from '../../src/common/model/capture';
import type { Services } from '../../src/common/services';
import { History } from './history';
import { documentsOf, type Intention } from './intentions';
import type { Observer, Request } from './network';
import type { Office, Reply } from './office';
import type { Phone } from './phone';
import type { Timeline } from './timeline';

/** The server's answers that may cost an attempt, since its pages have expired or a late request has moved one. */
const SETBACKS = ['unknown_refs', 'offset_mismatch'];

function pageIdOf({ config }: Request): string {
  const metadata = String(config.headers.get('upload-metadata') ?? '').split(' ')[1];
  return metadata
    ? Buffer.from(metadata, 'base64').toString()
    : (config.url?.split('/').pop() ?? '');
}

/** Checks every write and every request against the outbox's promises, as it happens. */
export class Monitor {
  readonly counts = { page: 0, create: 0, failure: 0 };
  private readonly history: History;
  /** By page id, until the server says that it has dropped the page. */
  private readonly storedRefs = new Map<string, string>();
  /** By capture, the faults that its present attempt has met. */
  private readonly causes = new Map<string, object[]>();
  private readonly paidFor = new Set<object>();
  /** The captures whose create call the server itself has turned down for good. */
  private readonly refused = new Set<string>();
  /** The tokens that the server has turned down. */
  private readonly badTokens = new Set<string>();

  constructor(
    private readonly time: Timeline,
    private readonly phone: Phone,
    private readonly office: Office,
    private readonly intentions: Map<string, Intention>,
  ) {
    this.history = new History(time, phone, office);
  }

  onLaunch({ session }: Services): void {
    const { time, phone } = this;
    // A sign-in that could not be stored whole leaves the token before it in use.
    let tokens: string[] = [];
    session.state.subscribe(({ account, access, signingIn }, before) => {
      const hasEntered = before.server && account && account.username !== before.account?.username;
      time.require(
        !hasEntered || account.username === phone.enteringAs,
        'coming back takes the password',
      );
      time.reach(
        'the server confirmed an offline sign-in',
        before.signInPending && !signingIn && access === 'granted',
      );
      const isNewGrant = before.access === 'signInNeeded' || (before.signingIn && !signingIn);
      if (access === 'granted' && isNewGrant)
        tokens = [...tokens.slice(-1), phone.disk.tokens[0] ?? ''];
      if (before.access !== 'granted' || access !== 'signInNeeded' || phone.changingUser) return;
      const wasRefused = tokens.some((token) => this.badTokens.has(token));
      time.require(wasRefused, 'only our server can ask for a new sign-in');
    });
  }

  onWrite(before?: Capture, after?: Capture): void {
    const { time, phone } = this;
    const intention = this.intentions.get((after ?? before)?.id ?? '');
    if (before?.state !== after?.state) {
      time.log(`${intention?.label} is ${after?.state ?? 'gone'} ${after?.lastError?.code ?? ''}`);
    }
    if (intention) this.history.onWrite(intention, before, after);
    if (!after) return time.reach('a stored delete was settled', before?.state === 'deleted');

    const hasFiles = listFileNames(after).every((name) => phone.disk.files.has(name));
    time.require(hasFiles, 'a record names only files that are stored');
    const isSentAgain = before?.state === 'sent' && after.state === 'queued';
    const isTakenOver = before !== undefined && before.userId !== after.userId;
    time.reach('taken over by a user who was added again', isTakenOver);
    const wasRestored = isSentAgain || isTakenOver;
    for (const { id, uploadedRef } of after.pages) {
      const isNew = uploadedRef !== before?.pages.find((page) => page.id === id)?.uploadedRef;
      if (uploadedRef && isNew) this.storedRefs.set(id, uploadedRef);
      if (wasRestored) this.storedRefs.delete(id);
    }
    if (before && after.attemptCount > before.attemptCount) this.checkCharge(after);
    if (after.state !== 'sending') this.causes.delete(after.id);
    time.reach('waited at no cost', before?.state === 'sending' && after.state === 'queued');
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

  private checkRequest(request: Request): Capture | undefined {
    const { time, phone } = this;
    const { call, config } = request;
    if (call === 'create') {
      this.counts.create++;
      const label = JSON.parse(config.data).fieldValues.jobNumber;
      const { id = '' } = [...this.intentions.values()].find((it) => it.label === label) ?? {};
      const capture = phone.disk.captures.get(id);
      time.require(capture?.mayHaveArrived, 'a create call is on record before it is made');
      time.require(capture?.state === 'sending', 'no create call is made for a deleted item');
      time.reach('created in the background', phone.inBackground);
      return capture;
    }
    if (call !== 'page' && call !== 'offset') return undefined;
    const pageId = pageIdOf(request);
    const captures = [...phone.disk.captures.values()];
    const capture = captures.find(({ pages }) => pages.some(({ id }) => id === pageId));
    if (call === 'offset') return capture;
    this.counts.page++;
    time.require(capture?.state === 'sending', 'a page goes only once `sending` is on record');
    time.require(!this.storedRefs.has(pageId), 'a page whose ref was stored does not go again');
    const onCellular = phone.reportedConnection === 'other';
    time.require(!(onCellular && phone.disk.wifiOnly), 'Wi-Fi only keeps pages off cellular');
    time.reach('resumed inside a page', Number(config.headers.get('upload-offset')) > 0);
    time.reach(
      'resumed a half-sent document',
      capture?.attemptCount && capture.pages.some((page) => page.uploadedRef),
    );
    return capture;
  }

  private onHandled({ call, config }: Request, reply: Reply, id: string, blame: () => void): void {
    const { time, office } = this;
    time.require(reply.status < 500 && reply.status !== 400, 'the server understands the app');
    if (reply.status === 401) {
      this.badTokens.add(String(config.headers.get('authorization')).replace('Bearer ', ''));
    }
    // The phone cannot tell that a page has moved if it may not ask.
    if (call === 'offset' && reply.status >= 400) blame();
    if (call !== 'page' && call !== 'create') return;
    const { reason, refs = [] } = JSON.parse(reply.data || '{}');
    time.reach(`refused: ${reason}`, reason);
    if (reason === 'kind_disabled') this.refused.add(id);
    if (reason === 'kind_disabled' || SETBACKS.includes(reason)) blame();
    for (const [pageId, ref] of this.storedRefs) {
      if (refs.includes(ref)) this.storedRefs.delete(pageId);
    }
    const intention = this.intentions.get(id);
    if (!intention || call !== 'create' || reason) return;
    time.require(
      documentsOf(intention, office.received).length === 1,
      'a capture makes one document',
    );
    const ids = documentsOf(intention, office.everReceived).map(({ serverDocId }) => serverDocId);
    time.require(new Set(ids).size === 1, 'one request never has two document ids');
  }

  private checkCharge({ id, retryAt, needsUser }: Capture): void {
    const cause = this.causes.get(id)?.find((it) => !this.paidFor.has(it));
    this.time.require(cause, 'waiting and progress cost no attempts, and a blocked link only one');
    this.time.require(!needsUser || this.refused.has(id), 'only our server can refuse a document');
    if (cause) this.paidFor.add(cause);
    this.counts.failure++;
    this.time.reach('ran out of automatic retries', !retryAt && !needsUser);
  }
}
