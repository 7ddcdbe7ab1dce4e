import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Cancel } from '../common/interfaces/platform';
import type { Invitation } from '../common/api/protocol';
import type { Routes } from './routes';

/** No link names a screen of the phone app. */
export const linking: LinkingOptions<Routes> | undefined = undefined;

/** This is the installed app. */
export const openInInstalledApp: ((invitation: Invitation) => void) | undefined = undefined;

/** A phone's navigator always starts at Home. */
export function forgetOpenScreen(): void {}

let firstLinkTaken = false;

/** Call for each new window. Android opens several in one process, each with a link of its own. */
export function expectFirstLink(): void {
  firstLinkTaken = false;
}

/** Gives the link that opened the window, once, and every later one. */
export function watchLinks(onLink: (link: string) => void): Cancel {
  async function takeFirstLink(): Promise<void> {
    firstLinkTaken = true;
    const link = await Linking.getInitialURL();
    if (link) onLink(link);
  }
  if (!firstLinkTaken) void takeFirstLink();
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
