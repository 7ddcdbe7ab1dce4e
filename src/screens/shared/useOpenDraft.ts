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
  const isOwn = useStore(captures.state, ({ all }) => {
    const capture = all.get(id);
    return !capture || belongsTo(capture, account);
  });
  const isDraft = useStore(
    captures.state,
    ({ all }) => (all.get(id)?.state ?? 'draft') === 'draft',
  );
  const closed = !isOwn || !isDraft;
  useEffect(() => {
    if (closed && focused) navigation.popTo('Home');
  }, [closed, focused, navigation]);
  return isOwn && (loaded || isNew === true);
}
