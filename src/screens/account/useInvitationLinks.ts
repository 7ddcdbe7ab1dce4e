import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { buildAppLink, parseInvitation } from '../../common/session/invitationLink';
import { isSpentForOwner } from '../../common/session/invitations';
import { strings } from '../../common/strings';
import { watchLinks } from '../linking';
import type { Routes } from '../routes';
import { useServices } from '../shared/services';
import { keptLink } from './keptLink';

/** Brings up Sign-in, over whatever is open, when the app is given an invitation. */
export function useInvitationLinks(navigator: NavigationContainerRefWithCurrent<Routes>): void {
  const { session, platform } = useServices();
  const shown = useStore(session.state, (state) => state.invitation);

  // Before the navigator's own effects, which rewrite a browser's address.
  useLayoutEffect(() => {
    function take(link: string): void {
      const invitation = parseInvitation(link, platform.device.homeServer);
      if (!invitation) return;
      // With nobody signed in there is nothing to ask, and no other screen should show first.
      if (!session.api()) return session.showInvitation(invitation);
      void isSpentForOwner(session, invitation).then((spent) =>
        spent
          ? platform.snackbar.show(strings().invitation.signedIn)
          : session.showInvitation(invitation),
      );
    }
    const kept = keptLink.get();
    keptLink.set(null);
    const unwatchShown = session.state.subscribe(({ invitation }, before) => {
      if (invitation !== before.invitation) keptLink.set(invitation && buildAppLink(invitation));
    });
    if (kept) take(kept);
    const unwatchLinks = watchLinks(take);
    return () => [unwatchShown, unwatchLinks].forEach((unwatch) => unwatch());
  }, [platform, session]);

  useEffect(() => {
    if (!shown) return undefined;
    const open = (): void => navigator.navigate('SignIn', undefined, { pop: true });
    if (!navigator.isReady()) return navigator.addListener('ready', open);
    open();
    return undefined;
  }, [navigator, shown]);
}
