import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { belongsTo } from '../../common/model/capture';
import type { DraftParams, Navigation } from '../routes';
import { useAccount, useCapturesLoaded, useServices } from './services';

/**
 * Whether the draft can be shown yet. It leads Home from a capture that is no longer the user's
 * draft, to which the browser's history can still point.
 */
export function useOpenDraft({ id, isNew }: DraftParams): boolean {
  const navigation = useNavigation<Navigation>();
  const focused = useIsFocused();
  const account = useAccount();
  const loaded = useCapturesLoaded();
  const { captures, outbox } = useServices();
  useEffect(() => outbox.keepDraftOpen(id), [id, outbox]);
  const closed = useStore(captures.state, ({ all }) => {
    const capture = all.get(id);
    return capture !== undefined && (capture.state !== 'draft' || !belongsTo(capture, account));
  });
  useEffect(() => {
    if (closed && focused) navigation.popTo('Home');
  }, [closed, focused, navigation]);
  return loaded || isNew === true;
}
