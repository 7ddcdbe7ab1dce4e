import type { LinkingOptions } from '@react-navigation/native';
import type { Cancel } from '../common/interfaces/platform';
import { docKindSchema } from '../common/model/docTypes';
import type { Invitation } from '../common/api/protocol';
import { buildAppLink } from '../common/session/invitationLink';
import type { DraftParams, Routes } from './routes';

const PLAIN_SCREENS = ['Outbox', 'History', 'Settings'];
const DRAFT_SCREENS = ['Capture', 'Details'];

function parseRoute(query: URLSearchParams): { name: string; params?: DraftParams } | undefined {
  const name = query.get('screen') ?? '';
  if (PLAIN_SCREENS.includes(name)) return { name };
  const id = query.get('id');
  const kind = docKindSchema.safeParse(query.get('kind')).data;
  return DRAFT_SCREENS.includes(name) && id && kind ? { name, params: { id, kind } } : undefined;
}

/**
 * Ties the screens to the browser's history, so that Back and a reload work. The screen goes in
 * the query, because the server has only the one page, under a path that the app cannot know.
 */
export const linking: LinkingOptions<Routes> | undefined = {
  prefixes: [],

  getStateFromPath(path) {
    const route = parseRoute(new URL(path, location.href).searchParams);
    return { routes: route ? [{ name: 'Home' }, route] : [{ name: 'Home' }] };
  },

  getPathFromState({ routes }) {
    const top = routes[routes.length - 1];
    if (!top || routes.length === 1) return location.pathname;
    const draft = top.params as DraftParams | undefined;
    const query = new URLSearchParams({
      screen: top.name,
      ...(draft && { id: draft.id, kind: draft.kind }),
    });
    return `${location.pathname}?${query.toString()}`;
  },
};

export const openInInstalledApp: ((invitation: Invitation) => void) | undefined = (invitation) =>
  location.assign(buildAppLink(invitation));

/** Makes the next navigator start at Home, and not at the screen that the address names. */
export function forgetOpenScreen(): void {
  history.replaceState(null, '', location.pathname);
}

/** A page has one window, and its link is in the address. */
export function expectFirstLink(): void {}

/** Gives each address that has a fragment, and takes the fragment out of the address bar. */
export function watchLinks(onLink: (link: string) => void): Cancel {
  function take(link: string): void {
    if (!link.includes('#')) return;
    history.replaceState(history.state, '', location.pathname + location.search);
    onLink(link);
  }
  const onHashChange = ({ newURL }: HashChangeEvent): void => take(newURL);
  take(location.href);
  addEventListener('hashchange', onHashChange);
  return () => removeEventListener('hashchange', onHashChange);
}
