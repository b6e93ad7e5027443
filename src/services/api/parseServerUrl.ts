// The address of a team server, as a user types it.
import { ReasonError } from '../../domain/message';

const SERVER_URL =
  /^(?:(https?):\/\/)?((?:[\w-]+(?:\.[\w-]+)*|\[[0-9a-f:.]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the URL without a trailing slash. The scheme defaults to https. */
export function parseServerUrl(text: string, isHttpAllowed: boolean): string {
  const match = SERVER_URL.exec(text.trim());
  if (!match) throw new ReasonError('text is not a server URL', { key: 'account.server.invalid' });
  const [, scheme = 'https', authority = '', path = ''] = match;
  if (scheme.toLowerCase() === 'http' && !isHttpAllowed) {
    throw new ReasonError('scheme must be https', { key: 'account.server.httpsRequired' });
  }
  return `${scheme}://${authority}`.toLowerCase() + path;
}
