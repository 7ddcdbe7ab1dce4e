import { useLayoutEffect } from 'react';
import { setPageLanguage } from './pageLanguage';
import { languageInUse, setLanguage } from '../../common/strings';
import { useServices } from './services';

/** Keeps the catalogue in the language that Settings and the device ask for. */
export function useLanguageSetting(): void {
  const { settings, platform } = useServices();
  useLayoutEffect(() => {
    function apply(): void {
      setLanguage(settings.state.getState().language, platform.device.locale());
      setPageLanguage(languageInUse.getState().language);
    }
    apply();
    return settings.state.subscribe(apply);
  }, [platform, settings]);
}
