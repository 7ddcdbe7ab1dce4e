import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Capture } from '../../common/model/capture';
import { strings } from '../../common/strings';
import type { Navigation } from '../routes';
import { useServices } from './services';
import { useStorageAlert } from './useStorageAlert';

/** Opens the correction or answer that `start` gives: at `screen`, or at its form if it has pages. */
export function useStartDraft<Source>(
  start: (source: Source) => Promise<Capture | undefined>,
  screen: 'Details' | 'Capture',
): (source: Source) => void {
  const navigation = useNavigation<Navigation>();
  const { snackbar } = useServices().platform;
  const alertIfFails = useStorageAlert();
  return useCallback(
    (source) =>
      void alertIfFails(start(source)).then((draft) => {
        if (!draft || !navigation.isFocused()) return;
        const { id, kind, state, pages } = draft;
        if (state !== 'draft') snackbar.show(strings().correction.underWay);
        else navigation.navigate(pages.length > 0 ? 'Details' : screen, { id, kind });
      }),
    [alertIfFails, navigation, screen, snackbar, start],
  );
}
