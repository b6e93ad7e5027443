// The keys and counters of a secure channel: messages to chunks and back. No I/O.
import { SECURITY_MODES, type SecurityMode } from '../../../domain/params/opcUaParams';
import { areBytesEqual } from '../../binary/valueCodec';
import { createProtocolError } from '../../ConnectionError';
import type { ServiceRequest } from '../encoding/serviceMessage';
import { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { decodeHex } from '../encoding/hex';
import { getLeafCertificate, type Certificate, type Identity } from '../security/certificate';
import type { CryptoProvider } from '../security/cryptoProvider';
import { assertFreshNonce, createIntegrityError } from '../security/integrity';
import {
  deriveKeys,
  getPolicyUri,
  NONCE_LENGTH,
  type SecurityPolicy,
} from '../security/securityPolicy';
import {
  FRAME_HEADER_LENGTH,
  startFrame,
  type ChunkType,
  type MessageType,
} from '../transport/UaConnection';
import {
  createAsymmetricProtection,
  createSymmetricProtection,
  getMaxPayloadLength,
  NO_PROTECTION,
  protectChunk,
  unprotectChunk,
  type InboundProtection,
  type Protection,
} from './chunkProtection';
import {
  MessageAssembler,
  SEQUENCE_WRAP_THRESHOLD,
  type AssembledMessage,
} from './MessageAssembler';

const OPEN_SECURE_CHANNEL_TYPE_ID = 446;
const REQUESTED_LIFETIME_MS = 3_600_000;
const SEQUENCE_HEADER_LENGTH = 8;
const SYMMETRIC_HEADER_LENGTH = FRAME_HEADER_LENGTH + 8;

export interface ChannelSecurity {
  mode: Exclude<SecurityMode, 'None'>;
  policy: SecurityPolicy;
  crypto: CryptoProvider;
  client: Identity;
  serverCertificate: Certificate;
}

export class ChannelCodec {
  private readonly assembler = new MessageAssembler();
  private readonly asymmetricProtection: Protection;
  private readonly policyUri: string;
  private channelId = 0;
  private sequenceNumber = 0;
  /** The newest first. The previous one is accepted until the server uses the newest. */
  private tokens: { id: number; protection: Protection }[] = [];
  private lastServerNonce: Uint8Array = new Uint8Array(0);

  /** security is null for mode None. */
  constructor(private readonly security: ChannelSecurity | null) {
    this.policyUri = getPolicyUri(security?.policy.name ?? 'None');
    this.asymmetricProtection = security
      ? createAsymmetricProtection(security.policy, security.client, security.serverCertificate)
      : NO_PROTECTION;
  }

  get isOpen(): boolean {
    return this.tokens.length > 0;
  }

  /** Issues or renews the token. Reading the result installs it and returns its lifetime in ms. */
  createOpenRequest(): ServiceRequest<number> {
    const clientNonce = this.security?.crypto.getRandomBytes(NONCE_LENGTH) ?? new Uint8Array(0);
    const body = new UaWriter()
      .writeUint32(0)
      .writeUint32(this.isOpen ? 1 : 0)
      .writeUint32(SECURITY_MODES.indexOf(this.security?.mode ?? 'None') + 1)
      .writeByteString(clientNonce)
      .writeUint32(REQUESTED_LIFETIME_MS)
      .toBytes();
    const readResult = (reader: UaReader): number => {
      reader.skip(4);
      const channelId = reader.readUint32();
      if (this.isOpen) this.checkChannelId(channelId);
      const id = reader.readUint32();
      reader.skip(8);
      const lifetimeMs = reader.readUint32();
      const protection = this.deriveProtection(clientNonce, reader.readByteString());
      this.channelId = channelId;
      this.tokens = [{ id, protection }, ...this.tokens.slice(0, 1)];
      return Math.min(lifetimeMs, REQUESTED_LIFETIME_MS);
    };
    return { typeId: OPEN_SECURE_CHANNEL_TYPE_ID, body, readResult };
  }

  getMaxBodyLength(maxChunkLength: number): number {
    const { outbound } = this.getToken().protection;
    const availableLength = maxChunkLength - SYMMETRIC_HEADER_LENGTH;
    return getMaxPayloadLength(availableLength, outbound) - SEQUENCE_HEADER_LENGTH;
  }

  /** Consumes sequence numbers, so the chunks must be sent at once. */
  encodeMessage(
    messageType: MessageType,
    requestId: number,
    message: Uint8Array,
    maxChunkLength: number,
  ): Uint8Array[] {
    if (messageType === 'OPN') {
      const payload = this.createPayload(requestId, message);
      return [protectChunk(this.encodeOpenHeader(), payload, this.asymmetricProtection.outbound)];
    }
    const token = this.getToken();
    const maxBodyLength = this.getMaxBodyLength(maxChunkLength);
    const chunks: Uint8Array[] = [];
    for (let offset = 0; offset < message.length; offset += maxBodyLength) {
      const end = offset + maxBodyLength;
      const chunkType: ChunkType = end < message.length ? 'C' : 'F';
      const header = startFrame(messageType, chunkType)
        .writeUint32(this.channelId)
        .writeUint32(token.id);
      const payload = this.createPayload(requestId, message.subarray(offset, end));
      chunks.push(protectChunk(header.toBytes(), payload, token.protection.outbound));
    }
    return chunks;
  }

  /** Throws a ConnectionError for a chunk that is malformed, altered, replayed or out of order. */
  decodeChunk(messageType: string, chunkType: string, frame: Uint8Array): AssembledMessage | null {
    const reader = new UaReader(frame);
    reader.skip(FRAME_HEADER_LENGTH);
    const channelId = reader.readUint32();
    if (this.isOpen) this.checkChannelId(channelId);
    const protection =
      messageType === 'OPN' ? this.readOpenHeader(reader) : this.selectToken(reader.readUint32());
    return this.assembler.addChunk(chunkType, unprotectChunk(frame, reader.offset, protection));
  }

  private getToken(): { id: number; protection: Protection } {
    const [token] = this.tokens;
    if (!token) throw createProtocolError('secure channel has no token');
    return token;
  }

  private selectToken(tokenId: number): InboundProtection {
    const index = this.tokens.findIndex(({ id }) => id === tokenId);
    if (index < 0) throw createIntegrityError(`tokenId ${tokenId} is unknown or expired`);
    this.tokens.length = index + 1;
    return this.tokens[index]!.protection.inbound;
  }

  private checkChannelId(channelId: number): void {
    if (channelId === this.channelId) return;
    throw createIntegrityError(`channelId must be ${this.channelId}, received ${channelId}`);
  }

  private createPayload(requestId: number, body: Uint8Array): Uint8Array {
    this.sequenceNumber =
      this.sequenceNumber > SEQUENCE_WRAP_THRESHOLD ? 1 : this.sequenceNumber + 1;
    const writer = new UaWriter().writeUint32(this.sequenceNumber).writeUint32(requestId);
    return writer.writeBytes(body).toBytes();
  }

  private encodeOpenHeader(): Uint8Array {
    const { security } = this;
    return startFrame('OPN', 'F')
      .writeUint32(this.channelId)
      .writeString(this.policyUri)
      .writeByteString(security && security.client.certificate.der)
      .writeByteString(security && decodeHex(security.serverCertificate.thumbprint))
      .toBytes();
  }

  private readOpenHeader(reader: UaReader): InboundProtection {
    const policyUri = reader.readString();
    const senderCertificate = getLeafCertificate(reader.readByteString());
    reader.readByteString();
    if (policyUri !== this.policyUri) {
      throw createIntegrityError(`policy must be ${this.policyUri}, received ${policyUri}`);
    }
    if (this.security && !areBytesEqual(senderCertificate, this.security.serverCertificate.der)) {
      throw createIntegrityError('OpenSecureChannel certificate differs from the trusted one');
    }
    return this.asymmetricProtection.inbound;
  }

  private deriveProtection(clientNonce: Uint8Array, serverNonce: Uint8Array): Protection {
    if (!this.security) return NO_PROTECTION;
    const { crypto, policy, mode } = this.security;
    assertFreshNonce(serverNonce, [clientNonce, this.lastServerNonce]);
    this.lastServerNonce = serverNonce;
    const own = deriveKeys(crypto, policy, {
      senderNonce: clientNonce,
      receiverNonce: serverNonce,
    });
    const peer = deriveKeys(crypto, policy, {
      senderNonce: serverNonce,
      receiverNonce: clientNonce,
    });
    return createSymmetricProtection(crypto, { own, peer }, mode === 'SignAndEncrypt');
  }
}
