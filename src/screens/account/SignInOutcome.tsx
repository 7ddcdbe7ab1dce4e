import type { ReactNode, RefObject } from 'react';
import { View, type ScrollViewInstance } from 'react-native';
import { useStore } from 'zustand';
import { connectProblemText } from '../../common/format/connectProblem';
import type { ConnectProblem } from '../../common/session/connectProblem';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { Clock } from '../../components/icons';
import { useServices } from '../shared/services';

interface Props {
  problem: ConnectProblem | null;
  scroller: RefObject<ScrollViewInstance | null>;
}

/** Why a password was not accepted, or is still waiting. It scrolls itself into view. */
export function SignInOutcome({ problem, scroller }: Props): ReactNode {
  const waiting = useStore(useServices().session.state, (now) => now.signingIn === 'waitingTurn');
  if (!problem && !waiting) return null;
  const text = problem && connectProblemText(problem);
  const { waitingTurn, waitingTurnBody } = strings().signIn;
  return (
    <View onLayout={() => scroller.current?.scrollToEnd()}>
      {text ? (
        <Banner tone="failed" title={text.title} body={text.advice} />
      ) : (
        <Banner tone="waiting" glyph={Clock} title={waitingTurn} body={waitingTurnBody} />
      )}
    </View>
  );
}
