import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { belongsTo } from '../../common/model/capture';
import { listRestOfStack } from '../../common/model/stack';
import type { DraftParams, Navigation } from '../routes';
import { openFromHome } from './openFromHome';
import { useCaptures, useCapturesLoaded, useServices } from './services';

interface OpenDraft {
  /** Whether the draft can be shown yet. */
  ready: boolean;
  /** The ids of its stack, which outlast its Save or Discard. */
  stack: string[] | undefined;
  /** Goes to the next draft of its stack, or else Home. */
  leave(): void;
}

/** It leaves a capture that is no longer the user's draft, to which the browser's history can still point. */
export function useOpenDraft({ id, isNew }: DraftParams): OpenDraft {
  const navigation = useNavigation<Navigation>();
  const focused = useIsFocused();

  const loaded = useCapturesLoaded();
  const { captures, outbox } = useServices();
  useEffect(() => outbox.keepDraftOpen(id), [id, outbox]);
  const [isOwn, isDraft, storedStack] = useCaptures((all, account) => {
    const capture = all.get(id);
    return [
      !capture || belongsTo(capture, account),
      !capture || capture.state === 'draft',
      capture?.stack,
    ] as const;
  });
  const [stack, setStack] = useState(storedStack);
  if (storedStack && storedStack !== stack) setStack(storedStack);

  function leave(): void {
    const [next] = isOwn ? listRestOfStack(captures.state.getState().all, { id, stack }) : [];
    if (next) openFromHome(navigation, next);
    else navigation.popTo('Home');
  }

  const closed = !isOwn || !isDraft;
  const onClosed = useEffectEvent(leave);
  useEffect(() => {
    if (closed && focused) onClosed();
  }, [closed, focused]);
  return { ready: isOwn && (loaded || isNew === true), stack, leave };
}
