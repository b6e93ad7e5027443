// Chooses the server's token policy for a login, and builds the identity token.
import type { MessageKey } from '../../../domain/message';
import { getEffectivePolicyName, type OpcUaParams } from '../../../domain/params/opcUaParams';
import { concatBytes } from '../../binary/ByteWriter';
import { ConnectionError } from '../../ConnectionError';
import { UaWriter } from '../encoding/UaWriter';
import type { Certificate, Identity } from '../security/certificate';
import { assertFreshNonce } from '../security/integrity';
import {
  encryptForReceiver,
  findSecurityPolicy,
  SECURITY_POLICIES,
  type SecurityPolicy,
} from '../security/securityPolicy';
import type { Endpoint } from './endpoints';

const TOKEN_TYPE_IDS = { Anonymous: 321, UserName: 324, Certificate: 327 };

export type Login =
  | { authType: 'Anonymous' }
  | { authType: 'UserName'; username: string; password: string }
  | { authType: 'Certificate'; identity: Identity };

export interface TokenChoice {
  endpoint: Endpoint;
  policyId: string;
  /** Null if the token is sent as it is. Otherwise the server's certificate must be trusted. */
  policy: SecurityPolicy | null;
}

/** What a token is bound to, so that it is useless to another server or session. */
export interface Challenge {
  serverCertificate: Certificate;
  serverNonce: Uint8Array;
}

export function createSecurityError(message: string, key: MessageKey): ConnectionError {
  return new ConnectionError('security', message, { key });
}

/** Throws unless the server offers exactly the configured mode, policy and kind of login. */
export function chooseToken(endpoints: readonly Endpoint[], params: OpcUaParams): TokenChoice {
  const { securityMode, authType } = params;
  const policyName = getEffectivePolicyName(params);
  const matches = endpoints.filter(
    (endpoint) => endpoint.mode === securityMode && endpoint.policyName === policyName,
  );
  if (matches.length === 0) {
    const message = `no endpoint has mode ${securityMode} and policy ${policyName}`;
    throw createSecurityError(message, 'opcUa.fault.securityNotOffered');
  }
  const offers = matches.flatMap((endpoint) =>
    endpoint.tokenPolicies
      .filter((token) => token.authType === authType)
      .map((token) => ({ endpoint, ...token })),
  );
  if (authType === 'Anonymous' && offers[0]) return { ...offers[0], policy: null };

  for (const policy of [findSecurityPolicy(policyName), ...SECURITY_POLICIES]) {
    const offer = policy && offers.find((candidate) => candidate.policyName === policy.name);
    if (offer) return { ...offer, policy };
  }
  const plainOffer = offers.find((offer) => offer.policyName === 'None');
  if (authType !== 'UserName' || !plainOffer) {
    const key = offers.length > 0 ? 'opcUa.fault.loginPolicy' : 'opcUa.fault.loginNotOffered';
    throw createSecurityError(`no supported token policy for authType ${authType}`, key);
  }
  if (securityMode !== 'SignAndEncrypt' && !params.isPlaintextPasswordAllowed) {
    const message = `token policy None in mode ${securityMode} would expose the password`;
    throw createSecurityError(message, 'opcUa.fault.plaintextPassword');
  }
  return { ...plainOffer, policy: null };
}

/** Writes a SignatureData that proves possession of the key, or a null one. */
export function writeSignature(
  writer: UaWriter,
  proof: { policy: SecurityPolicy; signer: Identity; challenge: Challenge } | null,
): UaWriter {
  if (!proof) return writer.writeNull().writeNull();
  const { policy, signer, challenge } = proof;
  const data = concatBytes([challenge.serverCertificate.der, challenge.serverNonce]);
  return writer
    .writeString(policy.signatureAlgorithmUri)
    .writeByteString(signer.privateKey.sign(policy.signatureScheme, data));
}

/** Writes the identity token and the user's signature of an ActivateSession request. */
export function writeUserToken(
  writer: UaWriter,
  login: Login,
  { policyId, policy }: TokenChoice,
  challenge: Challenge | null,
): UaWriter {
  const protection = policy && challenge && { policy, challenge };
  if (policy && !protection) {
    const message = `token policy ${policy.name} needs a trusted server certificate`;
    throw createSecurityError(message, 'opcUa.fault.certificateRejected');
  }
  if (protection) assertFreshNonce(protection.challenge.serverNonce, []);

  const token = new UaWriter().writeString(policyId);
  if (login.authType === 'UserName') {
    const password = new TextEncoder().encode(login.password);
    token.writeString(login.username);
    if (protection) {
      const { serverCertificate, serverNonce } = protection.challenge;
      const secret = new UaWriter().writeByteString(concatBytes([password, serverNonce])).toBytes();
      token.writeByteString(encryptForReceiver(protection.policy, serverCertificate, secret));
    } else {
      token.writeByteString(password);
    }
    token.writeString(protection && protection.policy.encryptionAlgorithmUri);
  }
  const signer = login.authType === 'Certificate' ? login.identity : null;
  if (signer) token.writeByteString(signer.certificate.der);
  writer.writeExtensionObject(TOKEN_TYPE_IDS[login.authType], token.toBytes());
  return writeSignature(writer, signer && protection && { ...protection, signer });
}
