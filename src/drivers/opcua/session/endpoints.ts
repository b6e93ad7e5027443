// The endpoints that a server offers, and the GetEndpoints service.
import {
  SECURITY_MODES,
  type AuthType,
  type SecurityMode,
} from '../../../domain/params/opcUaParams';
import type { ServiceRequest } from '../encoding/serviceMessage';
import type { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { getPolicyName } from '../security/securityPolicy';

const GET_ENDPOINTS_TYPE_ID = 428;
const TOKEN_AUTH_TYPES: readonly AuthType[] = ['Anonymous', 'UserName', 'Certificate'];

export interface TokenPolicy {
  policyId: string;
  /** Undefined for a kind of login that the client does not have. */
  authType?: AuthType;
  /** The policy that protects the token. */
  policyName: string;
}

export interface Endpoint {
  serverName: string;
  certificateChain: Uint8Array;
  mode?: SecurityMode;
  policyName: string;
  tokenPolicies: TokenPolicy[];
}

function readApplicationName(reader: UaReader): string {
  reader.readByteString(); // Application URI.
  reader.readByteString(); // Product URI.
  const name = reader.readLocalizedText();
  reader.skip(4);
  reader.readByteString(); // Gateway server URI.
  reader.readByteString(); // Discovery profile URI.
  reader.readArray(() => reader.readByteString());
  return name;
}

function readTokenPolicy(reader: UaReader, channelPolicyName: string): TokenPolicy {
  const policyId = reader.readString();
  const authType = TOKEN_AUTH_TYPES[reader.readUint32()];
  reader.readByteString(); // Issued token type.
  reader.readByteString(); // Issuer URL.
  return {
    policyId,
    authType,
    policyName: getPolicyName(reader.readString()) || channelPolicyName,
  };
}

/** Returns only those of the binary TCP transport. */
export function readEndpoints(reader: UaReader): Endpoint[] {
  const entries = reader.readArray(() => {
    // The advertised URL often has a host name that only the server's own network resolves.
    reader.readByteString();
    const serverName = readApplicationName(reader);
    const certificateChain = reader.readByteString();
    const mode = SECURITY_MODES[reader.readUint32() - 1];
    const policyName = getPolicyName(reader.readString());
    const tokenPolicies = reader.readArray(() => readTokenPolicy(reader, policyName));
    const transportUri = reader.readString();
    reader.skip(1);
    const isTcp = transportUri === '' || transportUri.includes('uatcp');
    return isTcp ? [{ serverName, certificateChain, mode, policyName, tokenPolicies }] : [];
  });
  return entries.flat();
}

export function createGetEndpointsRequest(endpointUrl: string): ServiceRequest<Endpoint[]> {
  const body = new UaWriter().writeString(endpointUrl).writeUint32(0).writeUint32(0).toBytes();
  return { typeId: GET_ENDPOINTS_TYPE_ID, body, readResult: readEndpoints };
}
