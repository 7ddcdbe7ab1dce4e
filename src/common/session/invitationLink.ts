import { buildFragment, type Invitation } from '../api/protocol';
import { readAddress } from './address';

/** Also in app.json. */
const APP_SCHEME = 'fieldcapture';

export function buildAppLink(invitation: Invitation): string {
  return `${APP_SCHEME}://invite#server=${encodeURIComponent(invitation.baseUrl)}&${buildFragment(invitation)}`;
}

/** Reads either kind of link. In a browser, the server is the one that the app came from. */
export function parseInvitation(link: string, homeServer: string | null): Invitation | undefined {
  const member = (name: string): string =>
    decodeURIComponent(new RegExp(`#(?:.*&)?${name}=([^&]*)`).exec(link)?.[1] ?? '');
  try {
    const [username, code] = [member('user'), member('invite')];
    const address = readAddress(homeServer ?? member('server'), homeServer);
    return username && code && 'baseUrl' in address ? { ...address, username, code } : undefined;
  } catch {
    // A link that was cut off within an escape.
    return undefined;
  }
}
