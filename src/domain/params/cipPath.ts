// The route to a controller as technicians write it: pairs of port and link, such as 1,0.
export interface CipHop {
  port: number;
  /** A slot or node number, or an IPv4 address. */
  link: number | string;
}

/** Port 15 announces an extended port number, which no Logix module has. */
const MAX_PORT = 14;
const MAX_HOP_COUNT = 8;

function isByte(text: string): boolean {
  return /^\d{1,3}$/.test(text) && Number(text) <= 255;
}

function parseLink(text: string): CipHop['link'] | null {
  if (isByte(text)) return Number(text);
  const octets = text.split('.');
  return octets.length === 4 && octets.every(isByte) ? octets.map(Number).join('.') : null;
}

/** Returns no hops for empty text, and null for text that is not a path. */
export function parseCipPath(text: string): CipHop[] | null {
  if (text.trim() === '') return [];
  const fields = text.split(',').map((field) => field.trim());
  if (fields.length % 2 !== 0 || fields.length > MAX_HOP_COUNT * 2) return null;
  const hops: CipHop[] = [];
  for (let index = 0; index < fields.length; index += 2) {
    const port = isByte(fields[index]!) ? Number(fields[index]) : 0;
    const link = parseLink(fields[index + 1]!);
    if (port < 1 || port > MAX_PORT || link === null) return null;
    hops.push({ port, link });
  }
  return hops;
}
