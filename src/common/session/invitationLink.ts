import { readAddress } from './address';

/** Also in app.json. */
const APP_SCHEME = 'fieldcapture';

export interface Invitation {
  baseUrl: string;
  username: string;
  code: string;
}

/** Chat apps end a link at an apostrophe, and leave out a final dot or dash, so the code comes last. */
function fragmentOf({ username, code }: Invitation): string {
  return `user=${encodeURIComponent(username).replace(/'/g, '%27')}&invite=${code}`;
}

/** A browser sends no fragment, so the code reaches no server's or proxy's log. */
export function browserLinkOf(invitation: Invitation): string {
  return `${invitation.baseUrl}/#${fragmentOf(invitation)}`;
}

export function appLinkOf(invitation: Invitation): string {
  return `${APP_SCHEME}://invite#server=${encodeURIComponent(invitation.baseUrl)}&${fragmentOf(invitation)}`;
}

/** Reads either kind of link. In a browser, the server is the one that the app came from. */
export function invitationIn(link: string, homeServer: string | null): Invitation | undefined {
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
