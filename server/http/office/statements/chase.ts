import type { Core } from '../../../core';
import { listChaseable } from '../../../office/statements/chase';
import type { Holder } from '../../../office/statements/holders';
import type { StatementReport } from '../../../office/statements/report';
import { OBSTACLE_WORDS } from '../obstacleWords';

interface Chased {
  holder: Holder;
  count: number;
  obstacle?: string;
}

/** Why no request for a receipt would reach someone, in words that follow their name. */
export function describeObstacle({ requests }: Core, { id }: Holder): string | undefined {
  const obstacle = requests.findReceiptObstacle(id);
  return obstacle && OBSTACLE_WORDS[obstacle];
}

/** Whom a chase would ask, and for how many receipts. */
export function planChase(
  core: Core,
  report: StatementReport,
): { people: number; receipts: number; unreachable: Chased[] } {
  const byHolder = new Map<string, Chased>();
  for (const holder of listChaseable(report).flatMap((charge) => charge.holder ?? [])) {
    const chased = byHolder.get(holder.id) ?? {
      holder,
      count: 0,
      obstacle: describeObstacle(core, holder),
    };
    byHolder.set(holder.id, { ...chased, count: chased.count + 1 });
  }
  const all = [...byHolder.values()];
  const reachable = all.filter(({ obstacle }) => !obstacle);
  return {
    people: reachable.length,
    receipts: reachable.reduce((sum, { count }) => sum + count, 0),
    unreachable: all.filter(({ obstacle }) => obstacle),
  };
}
