import { findDocType } from '../../src/common/model/docTypes';
import type { BackgroundTasks } from '../backgroundTasks';
import { coalesce } from '../utils/coalesce';
import type { ServerContext } from '../context';
import type { DataFolder } from '../store/dataFolder';
import { AdminError, getErrorCode, getErrorMessage, getErrorStack } from '../errors';
import { DamagedPage } from '../intake/pageChecks';
import type { JournalWriter } from '../store/journalWriter';
import { isDiskFull } from '../store/durable';
import { DeliveredLog } from './deliveredLog';
import type { Delivery } from './deliveries';
import { makeDocumentPdf } from './documentPdf';
import { buildDeliveryName } from './fileNames';
import { CallAbandoned, FolderCalls, describeSilence } from './folderCalls';
import { indexOf } from './indexFile';
import { PendingDeliveries } from './pendingDeliveries';
import { listQueues, openQueue, findQueue, type Queue } from './queues';
import { findStaging, moveStaged, removeStaging, stage } from './staging';

const FIRST_WAIT_MS = 2000;
const LONGEST_DOCUMENT_WAIT_MS = 15 * 60_000;
/** Kept short, since the whole queue may wait this long after disk space is freed. */
const LONGEST_FULL_FOLDER_WAIT_MS = 60_000;

function backOff(failures: number, longest: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, longest);
}

/** Takes stored documents to their queues' folders, each exactly once. */
export class DeliveryWorker {
  private readonly pendingDeliveries: PendingDeliveries;
  private readonly deliveredLog: DeliveredLog;
  private readonly calls = new FolderCalls();
  /** Each queue has its own round, so that one slow share does not hold up the others. */
  private readonly rounds = new Map<string, () => Promise<void>>();
  /** The round that each queue has yet to begin. */
  private readonly nextRounds = new Map<string, Promise<void>>();
  private readonly fullFolders = new Map<string, { failures: number; dueAt: number }>();
  private stopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly data: DataFolder,
    private readonly tasks: BackgroundTasks,
    private readonly journalWriter: JournalWriter,
  ) {
    this.pendingDeliveries = new PendingDeliveries(context.db);
    this.deliveredLog = new DeliveredLog(data);
  }

  /** Creates the default folders, for importers to watch, and warns of any that cannot be used. */
  async openQueues(): Promise<void> {
    const opened = listQueues(this.data, this.context.settings.current.config).map(
      async (queue) => {
        const warn = (why: string): void =>
          this.context.log('warn', `The queue "${queue.id}" cannot deliver: ${why}`);
        try {
          await this.callFolder(queue, () => openQueue(queue), warn);
        } catch (error) {
          if (!(error instanceof CallAbandoned)) warn(getErrorMessage(error));
        }
      },
    );
    await Promise.all(opened);
  }

  /** Settles once every document that is due has been tried. */
  async deliver(): Promise<void> {
    const { queues } = this.context.settings.current.config;
    // The queues that have left the settings go first, since they hand documents to the others.
    const left = this.pendingDeliveries.listBusyQueues().filter((queueId) => !queues[queueId]);
    await Promise.all(left.map((queueId) => this.deliverQueue(queueId)));
    await Promise.all(
      this.pendingDeliveries.listBusyQueues().map((queueId) => this.deliverQueue(queueId)),
    );
  }

  /** Makes every failed delivery due now. Call it when the cause may have gone. */
  async clearRetryDelays(): Promise<void> {
    this.fullFolders.clear();
    await this.pendingDeliveries.makeAllDue();
  }

  /** Starts a round for each queue that has documents, and waits for none. */
  startRounds(): void {
    this.pendingDeliveries.listBusyQueues().forEach((queueId) => this.startRound(queueId));
  }

  /** Calls made during a queue's round add only one more round, however many they are. */
  startRound(queueId: string): void {
    const round = this.deliverQueue(queueId);
    if (this.nextRounds.get(queueId) === round) return;
    this.nextRounds.set(queueId, round);
    this.tasks.once(() => round);
  }

  /** Lets each round finish its current document, or abandons the document if that takes long. */
  stop(): void {
    this.stopped = true;
  }

  private deliverQueue(queueId: string): Promise<void> {
    const round = this.rounds.get(queueId) ?? coalesce(() => this.makeRound(queueId));
    this.rounds.set(queueId, round);
    return round();
  }

  private queue(queueId: string): Queue | undefined {
    return findQueue(this.data, this.context.settings.current.config, queueId);
  }

  private async makeRound(queueId: string): Promise<void> {
    const { clock } = this.context;
    if ((this.fullFolders.get(queueId)?.dueAt ?? 0) > clock.now()) return;
    for (
      let entry;
      !this.stopped && (entry = this.pendingDeliveries.nextDue(queueId, clock.now()));
    ) {
      const queue = this.queue(queueId);
      if (!queue) await this.reroute(entry, queueId);
      else if (!(await this.attempt(entry, queue))) break;
    }
  }

  /** A queue that has left the settings hands each document to the queue that its type has now. */
  private async reroute(entry: Delivery, from: string): Promise<void> {
    const { kind, serverDocId } = entry.record;
    const to = findDocType(this.context.settings.current, kind)?.routeQueueId;
    if (!to) {
      await this.pendingDeliveries.noteQueueProblem(from, null);
      return this.delay(entry, `config.yaml has neither its queue "${from}" nor its type ${kind}`);
    }
    await this.pendingDeliveries.reroute(entry.sequence, to);
    this.startRound(to);
    this.context.log('info', 'Moved to the present queue of its type', { serverDocId, from, to });
  }

  /** Says whether the queue's next document is worth trying. */
  private async attempt(entry: Delivery, queue: Queue): Promise<boolean> {
    let opened = false;
    try {
      await this.callFolder(queue, () => openQueue(queue));
      opened = true;
      await this.deliverDocument(entry, queue);
      this.fullFolders.delete(queue.id);
    } catch (error) {
      if (error instanceof CallAbandoned) return false;
      if (isDiskFull(error)) {
        const failures = this.fullFolders.get(queue.id)?.failures ?? 0;
        const dueAt = this.context.clock.now() + backOff(failures, LONGEST_FULL_FOLDER_WAIT_MS);
        this.fullFolders.set(queue.id, { failures: failures + 1, dueAt });
      }
      if (!opened || isDiskFull(error)) {
        await this.delayQueue(queue.id, getErrorMessage(error));
        return false;
      }
      const namesItsCause =
        error instanceof DamagedPage || error instanceof AdminError || getErrorCode(error);
      await this.delay(
        entry,
        getErrorMessage(error),
        namesItsCause ? undefined : { stack: getErrorStack(error) },
      );
    }
    await this.pendingDeliveries.noteQueueProblem(queue.id, null);
    return true;
  }

  /** Each step is recorded before the next, so it can go on from wherever a crash left it. */
  private async deliverDocument(entry: Delivery, queue: Queue): Promise<void> {
    const { sequence, record, state, stagedIn } = entry;
    await this.journalWriter.catchUpTo(sequence);
    const staging = await this.callFolder(queue, () =>
      stagedIn ? findStaging(queue, stagedIn) : this.stageFiles(entry, queue),
    );
    if (state === 'waiting') await this.pendingDeliveries.advance(sequence, 'staged', staging);
    if (state !== 'moved') {
      await this.callFolder(queue, () => moveStaged(staging));
      await this.pendingDeliveries.advance(sequence, 'moved', staging);
    }
    await Promise.all([
      this.callFolder(queue, () => removeStaging(staging)),
      this.deliveredLog.add(record),
    ]);
    await this.pendingDeliveries.finish(sequence);
    this.context.log('info', 'Delivered', {
      serverDocId: record.serverDocId,
      folder: queue.folder,
    });
  }

  private stageFiles(entry: Delivery, queue: Queue): Promise<string> {
    const { record, redelivery } = entry;
    const fields = findDocType(this.context.settings.current, record.kind)?.fields ?? [];
    const name = buildDeliveryName(record, queue.fileName);
    return stage(queue, record.serverDocId, {
      name,
      requestId: record.clientRequestId,
      pdf: makeDocumentPdf(this.context, entry),
      index: queue.format === 'none' ? undefined : indexOf(record, queue.format, fields, name.stem),
      evenIfPresent: redelivery,
    });
  }

  /** Waits for a call to the queue's folder, until the server stops or the queue has another. */
  private callFolder<Result>(
    { id, folder }: Queue,
    call: () => Promise<Result>,
    onSilence = (why: string): void => this.tasks.once(() => this.delayQueue(id, why)),
  ): Promise<Result> {
    return this.calls.run(folder, call, {
      onSilence: () => onSilence(describeSilence(folder)),
      shouldAbandon: () => this.stopped || this.queue(id)?.folder !== folder,
    });
  }

  private async delay(
    { sequence, record, failures, problem }: Delivery,
    why: string,
    details?: { stack: string },
  ): Promise<void> {
    const dueAt = this.context.clock.now() + backOff(failures, LONGEST_DOCUMENT_WAIT_MS);
    await this.pendingDeliveries.delay(sequence, why, dueAt);
    if (why !== problem)
      this.context.log('warn', `Delivery of ${record.serverDocId} is delayed: ${why}`, details);
  }

  private async delayQueue(queueId: string, why: string): Promise<void> {
    if (!(await this.pendingDeliveries.noteQueueProblem(queueId, why))) return;
    this.context.log(
      'warn',
      `Delivery to the queue "${queueId}" is delayed, and nothing is lost: ${why}`,
    );
  }
}
