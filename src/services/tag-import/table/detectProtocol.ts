// Finds the protocol of a table that does not name one, from its addresses.
import type { Protocol } from '../../../domain/connection';

/** Logix is last, because nearly any word is a valid Logix name. */
const PROTOCOLS: readonly Protocol[] = ['ModbusTcp', 'S7', 'Pccc', 'OpcUa', 'Logix'];

/** expectedProtocol, unless another one reads more addresses, and more than half of them. */
export function detectProtocol(
  addresses: readonly string[],
  isAddressOf: (protocol: Protocol, address: string) => boolean,
  expectedProtocol: Protocol = 'ModbusTcp',
): Protocol {
  const countAddresses = (protocol: Protocol): number =>
    addresses.filter((address) => isAddressOf(protocol, address)).length;
  const counts = PROTOCOLS.map(countAddresses);
  const maxCount = Math.max(...counts);
  const isOther = maxCount > countAddresses(expectedProtocol) && maxCount > addresses.length / 2;
  return isOther ? PROTOCOLS[counts.indexOf(maxCount)]! : expectedProtocol;
}
