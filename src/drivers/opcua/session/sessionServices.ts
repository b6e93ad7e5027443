// CreateSession and ActivateSession, with the checks of the server's identity.
import { concatBytes } from '../../binary/ByteWriter';
import { areBytesEqual } from '../../binary/valueCodec';
import type { SecureChannel } from '../channel/SecureChannel';
import type { NodeId } from '../encoding/nodeId';
import type { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { getLeafCertificate, type Certificate } from '../security/certificate';
import { assertFreshNonce, createIntegrityError } from '../security/integrity';
import { MAX_MESSAGE_LENGTH } from '../transport/UaConnection';
import { createGetEndpointsRequest, readEndpoints, type Endpoint } from './endpoints';
import {
  writeSignature,
  writeUserToken,
  type Challenge,
  type Login,
  type TokenChoice,
} from './userToken';

const CREATE_SESSION_TYPE_ID = 461;
const ACTIVATE_SESSION_TYPE_ID = 467;
const SESSION_TIMEOUT_MS = 30_000;
const APPLICATION_NAME = 'Tagdeck';
const PRODUCT_URI = 'urn:tagdeck';
const CLIENT_APPLICATION_TYPE = 1;

export interface SessionOptions {
  endpointUrl: string;
  clientNonce: Uint8Array;
  /** Null only if neither the channel nor the login uses a certificate. */
  trustedCertificate: Certificate | null;
}

export interface CreatedSession {
  endpoints: Endpoint[];
  challenge: Challenge | null;
}

interface CreateSessionResult {
  authenticationToken: NodeId;
  serverNonce: Uint8Array;
  serverCertificate: Uint8Array;
  endpoints: Endpoint[];
  signature: Uint8Array;
}

function encodeCreateSession(options: SessionOptions, client?: Certificate): Uint8Array {
  return (
    new UaWriter()
      // Servers refuse an application URI that differs from the one in the certificate.
      .writeString(client?.applicationUri ?? PRODUCT_URI)
      .writeString(PRODUCT_URI)
      .writeLocalizedText(APPLICATION_NAME)
      .writeUint32(CLIENT_APPLICATION_TYPE)
      .writeNull() // Gateway server URI.
      .writeNull() // Discovery profile URI.
      .writeNull() // Discovery URLs.
      .writeNull() // Server URI.
      .writeString(options.endpointUrl)
      .writeString(client?.subject ?? APPLICATION_NAME)
      .writeByteString(options.clientNonce)
      .writeByteString(client?.der ?? null)
      .writeNumber(SESSION_TIMEOUT_MS, 'Float64')
      .writeUint32(MAX_MESSAGE_LENGTH)
      .toBytes()
  );
}

function readCreateSessionResult(reader: UaReader): CreateSessionResult {
  reader.readNodeId();
  const authenticationToken = reader.readNodeId();
  reader.skip(8); // Revised timeout.
  const serverNonce = reader.readByteString();
  const serverCertificate = getLeafCertificate(reader.readByteString());
  const endpoints = readEndpoints(reader);
  reader.readArray(() => [reader.readByteString(), reader.readByteString()]);
  reader.readByteString(); // Signature algorithm, which the policy already fixes.
  const signature = reader.readByteString();
  return { authenticationToken, serverNonce, serverCertificate, endpoints, signature };
}

export async function createSession(
  channel: SecureChannel,
  options: SessionOptions,
): Promise<CreatedSession> {
  const { security } = channel;
  const { clientNonce, endpointUrl, trustedCertificate } = options;
  const { authenticationToken, serverNonce, serverCertificate, endpoints, signature } =
    await channel.send({
      typeId: CREATE_SESSION_TYPE_ID,
      body: encodeCreateSession(options, security?.client.certificate),
      readResult: readCreateSessionResult,
    });
  channel.authenticationToken = authenticationToken;

  const hasCertificate = security !== null || serverCertificate.length > 0;
  if (trustedCertificate && hasCertificate) {
    if (!areBytesEqual(serverCertificate, trustedCertificate.der)) {
      throw createIntegrityError('CreateSession certificate differs from the trusted one');
    }
  }
  if (security) {
    assertFreshNonce(serverNonce, [clientNonce]);
    const signedBytes = concatBytes([security.client.certificate.der, clientNonce]);
    const { publicKey } = security.serverCertificate;
    if (!publicKey.verify(security.policy.signatureScheme, signedBytes, signature)) {
      throw createIntegrityError('CreateSession signature is not valid');
    }
  }
  return {
    // Small servers leave the list out to save memory.
    endpoints:
      endpoints.length > 0 ? endpoints : await channel.send(createGetEndpointsRequest(endpointUrl)),
    challenge: trustedCertificate && { serverCertificate: trustedCertificate, serverNonce },
  };
}

export async function activateSession(
  channel: SecureChannel,
  { challenge }: CreatedSession,
  login: Login,
  choice: TokenChoice,
): Promise<void> {
  const { security } = channel;
  const proof = security && challenge && { ...security, signer: security.client, challenge };
  const writer = writeSignature(new UaWriter(), proof)
    .writeNull() // Software certificates.
    .writeNull(); // Locales.
  const body = writeUserToken(writer, login, choice, challenge).toBytes();
  const readResult = (reader: UaReader): Uint8Array => reader.readByteString();
  const nextNonce = await channel.send({ typeId: ACTIVATE_SESSION_TYPE_ID, body, readResult });
  if (proof) assertFreshNonce(nextNonce, [proof.challenge.serverNonce]);
}
