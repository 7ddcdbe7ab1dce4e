import { nativeSource } from './nativeSource';

/** The links of Android's activity: the one that began its task, and the one in its intent. */
const links: { first: string | null; current: string | null } = { first: null, current: null };

export const getInitialURL = async (): Promise<string | null> => links.current;

/** What Android does before a new window's JavaScript listens for links. */
export const activity = {
  beginTask(link: string | null): void {
    Object.assign(links, { first: link, current: link });
  },

  /** The task outlived its activity or its process. It replays its first intent, then any new one. */
  recreate(newLink?: string): void {
    links.current = nativeSource.dropsReplayedIntent ? null : links.first;
    if (newLink && nativeSource.keepsNewIntent) links.current = newLink;
  },
};
