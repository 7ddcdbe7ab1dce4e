import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SentDocument } from '../../common/model/correction';
import { strings } from '../../common/strings';
import type { Navigation } from '../routes';
import { useServices } from './services';
import { useStorageAlert } from './useStorageAlert';

/** Opens the draft that corrects a sent document: at its form, or at the camera for a retake. */
export function useStartCorrection(): (original: SentDocument, at?: 'Details' | 'Capture') => void {
  const navigation = useNavigation<Navigation>();
  const { outbox, platform } = useServices();
  const alertIfFails = useStorageAlert();
  return useCallback(
    (original, at = 'Details') =>
      void alertIfFails(outbox.startCorrection(original)).then((correction) => {
        if (!correction || !navigation.isFocused()) return;
        const { id, kind, state } = correction;
        if (state === 'draft') navigation.navigate(at, { id, kind });
        else platform.snackbar.show(strings().correction.underWay);
      }),
    [alertIfFails, navigation, outbox, platform],
  );
}
