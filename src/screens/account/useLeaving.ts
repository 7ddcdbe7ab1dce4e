import { sleep } from '../../common/interfaces/sleep';
import { countCaptures } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { useBusy } from '../../components/useBusy';
import { useServices } from '../shared/services';
import type { useDialog } from '../shared/useDialog';
import { useStorageAlert } from '../shared/useStorageAlert';

/** A server that takes longer to answer counts as out of reach. */
const ANSWER_WAIT_MS = 2000;

interface Leaving {
  signingOut: boolean;
  switchUser(): Promise<void>;
  signOut(): Promise<void>;
}

/** The two ways out of an account. Each asks first if it would delete work or shut the user out. */
export function useLeaving(ask: ReturnType<typeof useDialog>[1]): Leaving {
  const { platform, session, captures, pages, outbox, signOut } = useServices();
  const words = strings().settings;
  const alertIfFails = useStorageAlert();
  const [signingOut, during] = useBusy();
  const needsConnection = { title: words.needsConnectionTitle, body: words.needsConnectionBody };
  const switchAction = { label: words.switchUser, onPress: () => void session.switchUser() };

  async function weighLeaving(): Promise<{ unsent: number; isShutOut: boolean }> {
    // The count must take in everything that signing out would delete.
    await Promise.all([captures.whenLoaded(), pages.settled()]);
    const { account } = session.state.getState();
    const { unsent } = countCaptures(captures.state.getState().all, account);
    if (!account || (await session.hashes.has(account))) return { unsent, isShutOut: false };
    if (unsent > 0) return { unsent, isShutOut: true };
    const answer = outbox.isServerReachable();
    const isReachable = await Promise.race([answer, sleep(platform.clock, ANSWER_WAIT_MS)]);
    return { unsent, isShutOut: !isReachable };
  }

  return {
    signingOut,

    async switchUser() {
      if (!(await weighLeaving()).isShutOut) return session.switchUser();
      ask({ ...needsConnection, actions: [switchAction] });
    },

    async signOut() {
      const { unsent, isShutOut } = await weighLeaving();
      const onPress = (): void => void alertIfFails(during(signOut()));
      if (unsent === 0 && !isShutOut) return onPress();
      if (unsent === 0)
        return ask({ ...needsConnection, actions: [{ label: words.signOutAnyway, onPress }] });
      ask({
        title: words.unsentTitle(unsent),
        body: isShutOut ? `${words.unsentBody}\n\n${words.needsConnectionBody}` : words.unsentBody,
        actions: [
          { label: words.deleteAndSignOut, look: 'destructive', onPress },
          { ...switchAction, look: 'secondary' },
        ],
      });
    },
  };
}
