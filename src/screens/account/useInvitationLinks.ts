import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { invitationIn } from '../../common/session/invitationLink';
import { watchLinks } from '../linking';
import type { Routes } from '../routes';
import { useServices } from '../shared/services';

/** Brings up Sign-in, over whatever is open, when the app is given an invitation. */
export function useInvitationLinks(navigator: NavigationContainerRefWithCurrent<Routes>): void {
  const { session, platform } = useServices();
  const shown = useStore(session.state, (state) => state.invitation);

  // Before the navigator's own effects, which rewrite a browser's address.
  useLayoutEffect(
    () =>
      watchLinks((link) => {
        const invitation = invitationIn(link, platform.device.homeServer);
        if (invitation) session.showInvitation(invitation);
      }),
    [platform, session],
  );

  useEffect(() => {
    if (!shown) return undefined;
    const open = (): void => navigator.navigate('SignIn', undefined, { pop: true });
    if (!navigator.isReady()) return navigator.addListener('ready', open);
    open();
    return undefined;
  }, [navigator, shown]);
}
