// OPC UA connection settings. Passwords and keys are never among them.
import { z } from 'zod';
import { createRuleError } from '../message';

export const OPC_UA_DEFAULT_PORT = 4840;

/** In the order of their wire values, which is also the weakest first. */
export const SECURITY_MODES = ['None', 'Sign', 'SignAndEncrypt'] as const;
export const SECURITY_POLICY_NAMES = [
  'None',
  'Basic256Sha256',
  'Aes128_Sha256_RsaOaep',
  'Aes256_Sha256_RsaPss',
] as const;
export const AUTH_TYPES = ['Anonymous', 'UserName', 'Certificate'] as const;

export type SecurityMode = (typeof SECURITY_MODES)[number];
export type SecurityPolicyName = (typeof SECURITY_POLICY_NAMES)[number];
export type AuthType = (typeof AUTH_TYPES)[number];

export const opcUaParamsSchema = z.object({
  /** Empty: opc.tcp://host:port. The socket goes to the connection's host and port regardless. */
  endpointUrl: z.string(createRuleError('opcUa.form.endpointUrlRule')).trim().max(4096).default(''),
  securityMode: z.enum(SECURITY_MODES).default('None'),
  /** Ignored in mode None. */
  securityPolicy: z.enum(SECURITY_POLICY_NAMES).default('Basic256Sha256'),
  authType: z.enum(AUTH_TYPES).default('Anonymous'),
  username: z.string(createRuleError('opcUa.form.usernameRule')).max(200).default(''),
  /** For a server that cannot encrypt a password at all. */
  isPlaintextPasswordAllowed: z.boolean().default(false),
});

export type OpcUaParams = z.infer<typeof opcUaParamsSchema>;

export function getEffectivePolicyName(params: OpcUaParams): SecurityPolicyName {
  return params.securityMode === 'None' ? 'None' : params.securityPolicy;
}

export function formatHostAndPort({ host, port }: { host: string; port: number }): string {
  return `${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function getEndpointUrl(connection: {
  host: string;
  port: number;
  params: Pick<OpcUaParams, 'endpointUrl'>;
}): string {
  return connection.params.endpointUrl || `opc.tcp://${formatHostAndPort(connection)}`;
}

const ENDPOINT_URL = /^(?:opc\.tcp:\/\/)?(?:\[([^\]]+)\]|([^\s:/[\]]+))(?::(\d+))?(\/(?!\/).*)?$/i;

/** The scheme and the port may be left out. The caller validates the host and the port's range. */
export function parseEndpointUrl(
  text: string,
): { host: string; port: number; path: string; endpointUrl: string } | null {
  const match = ENDPOINT_URL.exec(text.trim());
  if (!match) return null;
  const [, ipv6Host, namedHost = '', portText, path = ''] = match;
  const address = { host: ipv6Host ?? namedHost, port: Number(portText ?? OPC_UA_DEFAULT_PORT) };
  return { ...address, path, endpointUrl: `opc.tcp://${formatHostAndPort(address)}${path}` };
}
