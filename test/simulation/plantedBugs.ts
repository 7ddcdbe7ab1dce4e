export interface PlantedBug {
  name: string;
  /** Within src/common. It holds `right` once, and `wrong` takes its place. */
  file: string;
  right: string;
  wrong: string;
}

/** The simulation must catch each: `npm run -s soak:planted`. */
export const PLANTED_BUGS: PlantedBug[] = [
  {
    name: 'A new request id on retry',
    file: 'outbox/submission.ts',
    right: ': capture.clientRequestId,',
    wrong: ': capture.attemptCount > 0 ? crypto.randomUUID() : capture.clientRequestId,',
  },
  {
    name: 'The create call goes before its write',
    file: 'outbox/sendCapture.ts',
    right: 'await captures.update(id, beginCreate)',
    wrong: 'captures.update(id, beginCreate).catch(() => undefined)',
  },
  {
    name: 'The store reports a write before it is on disk',
    file: 'storage/captureStore.ts',
    right: 'await writing(records.setMany(Object.fromEntries(entries)));',
    wrong: 'records.setMany(Object.fromEntries(entries)).catch(() => undefined);',
  },
  {
    name: 'No recovery from sending',
    file: 'outbox/sender.ts',
    right: " || backlog.first('sending', isAvailable)",
    wrong: '',
  },
  {
    name: 'Stored refs are ignored',
    file: 'outbox/uploadPages.ts',
    right: '.filter((page) => !page.uploadedRef)',
    wrong: '',
  },
  {
    name: 'A late delete gives no notice',
    file: 'model/transitions.ts',
    right: 'deletedTooLate: deleted || undefined,',
    wrong: '',
  },
  {
    name: 'No sweep of leftover files',
    file: 'services/index.ts',
    right: '.then(captures.sweep)',
    wrong: '',
  },
  {
    name: 'Late edits are dropped',
    file: 'model/transitions.ts',
    right: 'const mayDiffer = ',
    wrong: 'const mayDiffer = false && ',
  },
  {
    name: "Another user's queue is sent",
    file: 'outbox/backlog.ts',
    right: '!belongsTo(capture, owner)',
    wrong: 'false',
  },
  {
    name: 'A network change or suspension costs an attempt',
    file: 'outbox/sender.ts',
    right: 'now.connection !== before.connection || now.foreground !== before.foreground',
    wrong: 'false',
  },
  {
    name: 'A cut after progress costs an attempt',
    file: 'outbox/attemptCost.ts',
    right: " && progress === 'nobody'",
    wrong: '',
  },
  {
    name: 'Refs of expired pages are kept',
    file: 'outbox/sendCapture.ts',
    right: 'error.failure.refs',
    wrong: '[]',
  },
  {
    name: 'Wi-Fi only is ignored',
    file: 'outbox/pauseMonitor.ts',
    right: 'settings.state.getState().wifiOnly',
    wrong: 'false',
  },
  {
    name: 'A dead zone costs every item in flight an attempt',
    file: 'outbox/attempt.ts',
    right: 'if (!hasLostLink) excuse();',
    wrong: '',
  },
];
