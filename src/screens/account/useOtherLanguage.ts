import { useStore } from 'zustand';
import { languageInUse, strings } from '../../common/strings';
import type { Action } from '../../components/Button';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';

/** Offers the other language where Settings is out of reach, and redraws the screen in it. */
export function useOtherLanguage(): Action {
  const { settings } = useServices();
  const alertIfFails = useStorageAlert();
  const language = useStore(languageInUse, (inUse) => (inUse.language === 'en' ? 'es' : 'en'));
  return {
    label: strings().settings.languages[language],
    onPress: () => void alertIfFails(settings.update({ language })),
  };
}
