import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from '../routes';
import { useServices } from '../shared/services';

/** Never during Capture or Details: the prompt waits until the document is safe in the outbox. */
const INTERRUPTIBLE: readonly string[] = ['Home', 'Outbox', 'History'] satisfies (keyof Routes)[];
const CAPTURING: readonly string[] = ['Capture', 'Details'] satisfies (keyof Routes)[];

/**
 * Brings up Sign-in once for each session that ends. After that, a banner offers it. A user whom
 * the server has refused is taken there for good.
 */
export function useSignInPrompt(navigator: NavigationContainerRefWithCurrent<Routes>): void {
  const { session, outbox } = useServices();
  useEffect(() => {
    let prompted = false;
    function consider(): void {
      const screen = navigator.isReady() ? navigator.getCurrentRoute()?.name : undefined;
      const { account, access } = session.state.getState();
      if (account?.refused) {
        if (screen && !CAPTURING.includes(screen)) void session.switchUser();
      } else if (access !== 'signInNeeded') prompted = false;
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
      session.state.subscribe(consider),
      outbox.state.subscribe(consider),
      navigator.addListener('ready', consider),
      navigator.addListener('state', consider),
    ];
    consider();
    return () => watchers.forEach((unwatch) => unwatch());
  }, [navigator, outbox, session]);
}
