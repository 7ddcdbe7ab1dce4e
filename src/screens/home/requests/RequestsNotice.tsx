import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Capture } from '../../../common/model/capture';
import type { OfficeRequest } from '../../../common/model/request';
import { oncePerWrite, ownCaptures } from '../../../common/queries/captures';
import { listOpenRequests, listUnsentDeclines } from '../../../common/requests/openRequests';
import { strings } from '../../../common/strings';
import { Banner } from '../../../components/Banner';
import { Group } from '../../../components/Group';
import { Clock, TriangleAlert } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { useBreakpoints } from '../../../components/useBreakpoints';
import { useHasLasted } from '../../../components/useHasLasted';
import { useCaptures, useCapturesLoaded, useServices } from '../../shared/services';
import { useOverlayExit } from '../../shared/useOverlayExit';
import { DeclineQuestion } from './DeclineQuestion';
import { RequestList } from './RequestList';
import { useRequestCards } from './useRequestCards';

/** With a signal, an answer has gone before this. */
const SENDING_MS = 2000;

const listAnswers = oncePerWrite((all, owner): Capture[] =>
  ownCaptures(all, owner).filter(({ request }) => request),
);

/** The oldest request, and a row that opens them all. Under large text the row stands alone, above the tiles. */
export function RequestsNotice(): ReactNode {
  const words = strings().requests;
  const record = useStore(useServices().requests.state);
  const answers = useCaptures(listAnswers);
  const open = useCapturesLoaded() ? listOpenRequests(record, answers) : [];
  const { largeText } = useBreakpoints();
  const [isListOpen, setListOpen] = useState(false);
  const [declining, setDeclining] = useState<OfficeRequest>();
  const cards = useRequestCards(open, setDeclining);
  const unsent = listUnsentDeclines(record).length;
  const isWaiting = useHasLasted(unsent > 0, SENDING_MS);
  if (isListOpen && cards.length === 0) setListOpen(false);
  useOverlayExit(isListOpen && !declining, () => setListOpen(false));

  const shown = largeText ? undefined : cards[0];
  const hasMore = cards.length > (shown ? 1 : 0);
  const question = declining && (
    <DeclineQuestion request={declining} onClose={() => setDeclining(undefined)} />
  );
  return (
    <>
      {shown && <Banner key={shown.id} tone="waiting" {...shown} />}
      {(hasMore || isWaiting) && (
        <Group>
          {hasMore && (
            <Row
              glyph={TriangleAlert}
              color="waiting"
              title={words.seeAll(cards.length)}
              opensScreen
              onPress={() => setListOpen(true)}
            />
          )}
          {isWaiting && <Row glyph={Clock} title={words.unsent(unsent)} />}
        </Group>
      )}
      {/* iOS shows one modal at a time, unless the second lies within the first. */}
      {isListOpen ? (
        <RequestList cards={cards} onClose={() => setListOpen(false)}>
          {question}
        </RequestList>
      ) : (
        question
      )}
    </>
  );
}
