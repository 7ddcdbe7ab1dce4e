import { toASCII } from 'punycode/';
import { API_PATH } from '../api/protocol';
import { INVISIBLE, withAsciiDigits } from '../utils/digits';
import { withPlainPunctuation } from '../utils/fold';
import type { ConnectProblem } from './connectProblem';

// React Native's URL class is partial and does not validate, so the address is read by hand.
const SCHEME = /^([a-z][a-z\d+.-]*):\/+|^(https?)(?::|\/\/)/i;
const ADDRESS =
  /^([a-z\d_-]+(?:\.[a-z\d_-]+)*\.?|\[[\da-f:.]+\])(?::(\d{1,5}))?(\/[^?#\\]*)?([?#].*)?$/i;
/** What comes along when the address is copied from a browser or from the protocol's docs. */
const COPIED_SUFFIX = new RegExp(`(/index\\.html|${API_PATH}(/info)?)?/*$`);
const MAX_LENGTH = 2000;

function toOrigin(baseUrl: string): string {
  return baseUrl.split('/', 3).join('/');
}

/** As it travels: the host in punycode, the port in ASCII digits, and the path percent-encoded. */
function inAscii(address: string): string {
  const [, host = '', port = '', path = ''] = /^([^/?#:]*)([^/?#]*)(.*)$/.exec(address) ?? [];
  // In a name, another script's digits are letters of that name.
  const numeric = withAsciiDigits(host);
  const name = /^[\d.]+$/.test(numeric)
    ? numeric
    : toASCII(withPlainPunctuation(host).toLowerCase());
  return name + withAsciiDigits(port) + path.replace(/[^!-~\ud800-\udfff]+/g, encodeURIComponent);
}

/** Turns a typed address into a base URL. In a browser it must share `homeServer`'s origin. */
export function readAddress(
  typed: string,
  homeServer: string | null,
): { baseUrl: string } | ConnectProblem {
  const text = typed.normalize('NFKC').replace(INVISIBLE, '').replace(/\s/g, '');
  if (!text) return { code: 'emptyAddress' };
  const scheme = SCHEME.exec(text);
  if (scheme && (scheme[1] ?? scheme[2])?.toLowerCase() !== 'https') {
    return { code: 'notHttps' };
  }

  const parts = text.length <= MAX_LENGTH && ADDRESS.exec(inAscii(text.slice(scheme?.[0].length)));
  if (!parts) return { code: 'notAddress' };
  const [, host = '', typedPort = '443', path = ''] = parts;
  const port = Number(typedPort);
  if (port < 1 || port > 65535) return { code: 'notAddress' };

  const origin = `https://${host.toLowerCase()}${port === 443 ? '' : `:${port}`}`;
  if (homeServer && origin !== toOrigin(homeServer)) return { code: 'otherOrigin', homeServer };
  return { baseUrl: origin + path.replace(COPIED_SUFFIX, '') };
}
