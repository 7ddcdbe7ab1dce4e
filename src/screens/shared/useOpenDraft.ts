import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { belongsTo } from '../../common/model/capture';
import type { DraftParams, Navigation } from '../routes';
import { useCaptures, useCapturesLoaded, useServices } from './services';

/**
 * Whether the draft can be shown yet. It leads Home from a capture that is no longer the user's
 * draft, to which the browser's history can still point.
 */
export function useOpenDraft({ id, isNew }: DraftParams): boolean {
  const navigation = useNavigation<Navigation>();
  const focused = useIsFocused();

  const loaded = useCapturesLoaded();
  const { outbox } = useServices();
  useEffect(() => outbox.keepDraftOpen(id), [id, outbox]);
  const [isOwn, isDraft] = useCaptures((all, account) => {
    const capture = all.get(id);
    return [
      !capture || belongsTo(capture, account),
      !capture || capture.state === 'draft',
    ] as const;
  });
  const closed = !isOwn || !isDraft;
  useEffect(() => {
    if (closed && focused) navigation.popTo('Home');
  }, [closed, focused, navigation]);
  return isOwn && (loaded || isNew === true);
}
