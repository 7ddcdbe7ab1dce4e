import { docTypeOf } from '../../src/common/capture/docTypes';
import { coalesce } from '../coalesce';
import type { CoreParts } from '../coreParts';
import type { DataFolder } from '../dataFolder';
import { codeOf, messageOf } from '../errors';
import { indexOf } from './indexFile';
import { Ledger, type LedgerEntry } from './ledger';
import { pdfOf } from './pdf';
import { moveStaged, openQueue, removeStaging, stage, type Queue } from './queueFolder';

const DISK_FULL = ['ENOSPC', 'EDQUOT'];

/** Takes stored documents to their queues' folders, each exactly once. */
export class Courier {
  private readonly ledger: Ledger;
  /** Each queue has its own round, so that one slow share does not hold up the others. */
  private readonly rounds = new Map<string, () => Promise<void>>();
  private stopped = false;

  constructor(
    private readonly parts: CoreParts,
    private readonly data: DataFolder,
  ) {
    this.ledger = new Ledger(parts.db);
  }

  /** Creates the default folders, for importers to watch, and warns of any that cannot be used. */
  async openQueues(): Promise<void> {
    const { config } = this.parts.settings.current;
    for (const queueId of Object.keys(config.queues)) {
      await openQueue(this.data, config, queueId).catch((error: unknown) =>
        this.parts.log('warn', `The queue "${queueId}" cannot deliver: ${messageOf(error)}`),
      );
    }
  }

  /** Settles once every waiting document has been tried. */
  async deliver(): Promise<void> {
    await Promise.all(this.ledger.busyQueues().map((queueId) => this.deliverQueue(queueId)));
  }

  deliverQueue(queueId: string): Promise<void> {
    const round = this.rounds.get(queueId) ?? coalesce(() => this.makeRound(queueId));
    this.rounds.set(queueId, round);
    return round();
  }

  /** Each round ends with the document in hand. The rest wait for the next start. */
  stop(): void {
    this.stopped = true;
  }

  private async makeRound(queueId: string): Promise<void> {
    let after = 0;
    for (let entry; !this.stopped && (entry = this.ledger.next(queueId, after));) {
      after = entry.sequence;
      let queue: Queue | undefined;
      try {
        queue = await openQueue(this.data, this.parts.settings.current.config, queueId);
        await this.carry(entry, queue);
      } catch (error) {
        const wholeQueue = !queue || DISK_FULL.includes(codeOf(error) ?? '');
        await this.report(queueId, wholeQueue ? undefined : entry, messageOf(error));
        if (wholeQueue) return;
      }
    }
  }

  /** Each step is recorded before the next, so it can go on from wherever a crash left it. */
  private async carry(entry: LedgerEntry, queue: Queue): Promise<void> {
    const { sequence, record, state } = entry;
    const stagedIn = entry.stagedIn ?? (await this.stageFiles(entry, queue));
    if (state === 'waiting') await this.ledger.advance(sequence, 'staged', stagedIn);
    if (state !== 'moved') {
      await moveStaged(queue, stagedIn);
      await this.ledger.advance(sequence, 'moved', stagedIn);
    }
    await removeStaging(queue, stagedIn);
    await this.ledger.finish(sequence);
    this.parts.log('info', 'Delivered', { serverDocId: record.serverDocId, folder: queue.folder });
  }

  private stageFiles({ record, pageFiles }: LedgerEntry, queue: Queue): Promise<string> {
    const type = docTypeOf(this.parts.settings.current, record.kind);
    return stage(queue, record.serverDocId, {
      pdf: pdfOf(record, this.photosIn(pageFiles)),
      index: indexOf(record, queue.format, type?.fields ?? []),
    });
  }

  private async *photosIn(files: string[]): AsyncIterable<Buffer> {
    for (const file of files) yield await this.parts.pageFiles.read(file);
  }

  private async report(
    queueId: string,
    entry: LedgerEntry | undefined,
    why: string,
  ): Promise<void> {
    if (!(await this.ledger.delay(queueId, entry?.sequence ?? null, why))) return;
    const subject = entry ? `of ${entry.record.serverDocId}` : `to the queue "${queueId}"`;
    this.parts.log('warn', `Delivery ${subject} is delayed, and nothing is lost: ${why}`);
  }
}
