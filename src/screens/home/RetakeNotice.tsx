import type { ReactNode } from 'react';
import type { Retake } from '../../common/api/protocol';
import { summarize } from '../../common/format/summary';
import { versionWithoutPages } from '../../common/model/correction';
import { newDraft } from '../../common/model/transitions';
import { oncePerWrite, ownCaptures } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { useAccount, useCaptures, useCapturesLoaded } from '../shared/services';
import { useStartCorrection } from '../shared/useStartCorrection';
import { useRetakes } from './polling';

/** The state of each correction, by the id of the document that it corrects. */
const correctionStates = oncePerWrite(
  (all, owner) =>
    new Map(
      ownCaptures(all, owner)
        .filter(({ corrects }) => corrects)
        .map(({ corrects, state }) => [corrects, state]),
    ),
);

function OldestRequest({ retakes }: { retakes: Retake[] }): ReactNode {
  const account = useAccount();
  const correct = useStartCorrection();
  const states = useCaptures(correctionStates);
  const [retake, ...others] = retakes.filter(
    ({ serverDocId }) => (states.get(serverDocId) ?? 'draft') === 'draft',
  );
  if (!retake || !account) return null;
  const words = strings().retakes;
  const { title, amount } = summarize({
    ...newDraft({ id: '', clientRequestId: '' }, retake.kind, account, 0),
    ...versionWithoutPages(retake),
  });
  const note = words.note(retake.askedBy, retake.note);
  return (
    <Banner
      tone="waiting"
      title={words.title(amount ? `${title}, ${amount}` : title)}
      body={others.length > 0 ? `${note}\n${words.more(others.length)}` : note}
      actions={[
        {
          label: states.has(retake.serverDocId) ? words.resume : words.start,
          onPress: () => correct({ ...retake, withoutPages: true }, 'Capture'),
        },
      ]}
    />
  );
}

/** The office's requests for a retake, one at a time. Each leaves once its correction is saved. */
export function RetakeNotice(): ReactNode {
  const retakes = useRetakes();
  const loaded = useCapturesLoaded();
  return loaded && retakes.length > 0 && <OldestRequest retakes={retakes} />;
}
