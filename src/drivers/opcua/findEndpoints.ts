// Lists the security settings that a server offers, for the connection form.
import {
  AUTH_TYPES,
  SECURITY_MODES,
  type AuthType,
  type SecurityMode,
  type SecurityPolicyName,
} from '../../domain/params/opcUaParams';
import type { NetworkDependencies } from '../driver';
import { SecureChannel } from './channel/SecureChannel';
import { findSecurityPolicy, SECURITY_POLICIES } from './security/securityPolicy';
import type { Endpoint } from './session/endpoints';
import { fetchEndpoints } from './session/SessionConnector';
import type { ServerAddress } from './transport/UaConnection';

export interface EndpointOffer {
  serverName: string;
  mode: SecurityMode;
  policyName: string;
  /** Null if the client does not support the policy. */
  policy: SecurityPolicyName | null;
  authTypes: AuthType[];
}

function getStrength({ mode, policy }: EndpointOffer): number {
  if (!policy) return -Infinity;
  const policyRank = SECURITY_POLICIES.findIndex(({ name }) => name === policy);
  return SECURITY_MODES.indexOf(mode) * 10 - policyRank;
}

/** One offer per mode and policy, the strongest first and unsupported ones last. */
function summarizeEndpoints(endpoints: readonly Endpoint[]): EndpointOffer[] {
  const offers = new Map<string, EndpointOffer>();
  for (const { serverName, mode, policyName, tokenPolicies } of endpoints) {
    if (!mode) continue;
    const key = `${mode} ${policyName}`;
    const offeredTypes = tokenPolicies.map(({ authType }) => authType);
    offeredTypes.push(...(offers.get(key)?.authTypes ?? []));
    const policy = mode === 'None' ? 'None' : (findSecurityPolicy(policyName)?.name ?? null);
    const authTypes = AUTH_TYPES.filter((authType) => offeredTypes.includes(authType));
    offers.set(key, { serverName, mode, policyName, policy, authTypes });
  }
  return [...offers.values()].sort((left, right) => getStrength(right) - getStrength(left) || 0);
}

/** Needs no trust and sends no credentials. Rejects with a ConnectionError. */
export async function findEndpoints(
  dependencies: NetworkDependencies,
  address: ServerAddress,
): Promise<EndpointOffer[]> {
  return summarizeEndpoints(await fetchEndpoints(new SecureChannel(dependencies, null), address));
}
