export interface Invitation {
  baseUrl: string;
  username: string;
  code: string;
}

/** Chat apps end a link at an apostrophe, and leave out a final dot or dash, so the code comes last. */
export function fragmentOf({ username, code }: Invitation): string {
  return `user=${encodeURIComponent(username).replace(/'/g, '%27')}&invite=${code}`;
}

/** A browser sends no fragment, so the code reaches no server's or proxy's log. */
export function browserLinkOf(invitation: Invitation): string {
  return `${invitation.baseUrl}/#${fragmentOf(invitation)}`;
}
