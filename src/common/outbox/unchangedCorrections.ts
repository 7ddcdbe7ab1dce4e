import { changesNothing } from '../model/correction';
import type { OutboxContext } from './context';

/** Removes those of these drafts that are closed corrections with no change in them. It never rejects. */
export async function dropUnchangedCorrections(
  { captures, pages, platform }: OutboxContext,
  ids: string[],
  isClosed: (id: string) => boolean,
): Promise<void> {
  // A page that is still coming in is a change.
  await pages.settled();
  await captures
    .remove((all) => {
      const dropped = ids
        .filter(isClosed)
        .flatMap((id) => all.get(id) ?? [])
        .filter(changesNothing);
      dropped.forEach(({ id }) => pages.abandon(id));
      return dropped;
    })
    .catch((error: unknown) => platform.log.error('unchanged correction not removed', error));
}
