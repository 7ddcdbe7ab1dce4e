import { execFileSync } from 'node:child_process';
import { dayBefore, earliestDay, isDay } from './days';

test('only real days are days', () => {
  const texts = ['2024-02-29', '2027-02-29', '2027-13-01', '2027-1-5', '01/05/2027', ''];
  expect(texts.filter(isDay)).toEqual(['2024-02-29']);
});

test('steps back over the ends of months and years', () => {
  expect(dayBefore('2027-01-01')).toBe('2026-12-31');
  expect(earliestDay('2027-01-05')).toBe('2026-01-05');
  expect(earliestDay('2028-02-29')).toBe('2027-02-28');
});

// Jest cannot change its own time zone, so each one gets a process.
test.each([
  ['Pacific/Pago_Pago', '2027-01-06T10:59:00Z', '2027-01-05', '2027-01-04'],
  ['Pacific/Kiritimati', '2027-01-04T10:01:00Z', '2027-01-05', '2027-01-04'],
  ['America/New_York', '2027-03-15T04:30:00Z', '2027-03-15', '2027-03-14'],
  ['America/Santiago', '2026-09-07T02:59:00Z', '2026-09-06', '2026-09-05'],
])('in %s, %s is on %s', (zone, instant, today, yesterday) => {
  const script = `const { toDay, toLocalNoon, dayBefore } = require('./days.ts');
    const day = toDay(new Date('${instant}'));
    console.log(day, toDay(toLocalNoon(day)), dayBefore(day));`;
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  });
  expect(printed.trim()).toBe(`${today} ${today} ${yesterday}`);
});
