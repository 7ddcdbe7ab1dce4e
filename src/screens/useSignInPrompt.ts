import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from './routes';
import { useServices } from './shared/services';

/** Never during Capture or Details: the prompt waits until the document is safe in the outbox. */
const INTERRUPTIBLE: readonly string[] = ['Home', 'Outbox', 'History'] satisfies (keyof Routes)[];

/** Brings up Sign-in once for each session that ends. After that, a banner offers it. */
export function useSignInPrompt(navigator: NavigationContainerRefWithCurrent<Routes>): void {
  const { session, outbox } = useServices();
  useEffect(() => {
    let prompted = false;
    function consider(): void {
      const screen = navigator.isReady() ? navigator.getCurrentRoute()?.name : undefined;
      if (session.state.getState().access !== 'signInNeeded') prompted = false;
      else if (screen === 'SignIn') prompted = true;
      else if (
        !prompted &&
        screen &&
        INTERRUPTIBLE.includes(screen) &&
        outbox.state.getState().pause === 'signIn'
      ) {
        prompted = true;
        navigator.navigate('SignIn');
      }
    }
    const watchers = [
      outbox.state.subscribe(consider),
      navigator.addListener('ready', consider),
      navigator.addListener('state', consider),
    ];
    consider();
    return () => watchers.forEach((unwatch) => unwatch());
  }, [navigator, outbox, session]);
}
