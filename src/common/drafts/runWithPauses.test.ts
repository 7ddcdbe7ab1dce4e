import { createManualClock } from '../../../test/node/manualClock';
import { printedPage } from '../../../test/receipts/printedPage';
import { TODAY } from '../../../test/receipts/samples';
import { readPaper, readPaperWithPauses } from '../reading/readPaper';
import { runWithPauses } from './runWithPauses';

const context = { locale: 'en-US', today: TODAY };

test('work goes on without a pause until 10 ms have passed, even if the clock is set back', async () => {
  const clock = createManualClock();
  const done: number[] = [];
  function* steps() {
    for (const ms of [4, 4, 4, -3_600_000, 1]) {
      clock.jump(ms);
      done.push(ms);
      yield;
    }
    return 'finished';
  }
  const result = runWithPauses(clock, steps());
  expect(done).toHaveLength(3);
  clock.advance(0);
  await Promise.resolve();
  expect(done).toHaveLength(4);
  clock.advance(0);
  expect(await result).toBe('finished');
});

test.each(['cc_receipt', 'ap_invoice'] as const)(
  'two readings of kind %s that take turns step by step do not disturb each other',
  async (kind) => {
    let now = 0;
    const slowClock = {
      now: () => (now += 10),
      after: (_: number, run: () => void) => (queueMicrotask(run), () => {}),
    };
    const pagesOf = (total: string) => [
      printedPage(`Acme Supply\n12 Mill Rd\nDate  01/04/27\n${'Pipe   1.00\n'.repeat(30)}`),
      printedPage(`Subtotal   30.00\nTotal      ${total}\nVisa       ${total}`),
    ];
    const totals = ['32.10', '33.00'];
    const readings = await Promise.all(
      totals.map((total) =>
        runWithPauses(slowClock, readPaperWithPauses(kind, pagesOf(total), context)),
      ),
    );
    expect(readings.map(({ suggestions }) => suggestions.total ?? suggestions.amount)).toEqual(
      totals,
    );
    expect(readings).toEqual(totals.map((total) => readPaper(kind, pagesOf(total), context)));
  },
);
