import fc from 'fast-check';
import { nodeCrypto } from '../../../../dev/nodeCrypto';
import { formatHex } from '../../../../test/hex';
import { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { assertFreshNonce } from '../security/integrity';
import { deriveKeys, findSecurityPolicy } from '../security/securityPolicy';
import { startFrame } from '../transport/UaConnection';
import { ChannelCodec } from './ChannelCodec';
import {
  createPadding,
  createSymmetricProtection,
  getMaxPayloadLength,
  protectChunk,
  unprotectChunk,
} from './chunkProtection';
import { MessageAssembler } from './MessageAssembler';

const fillBytes = (byte, length = 32) => new Uint8Array(length).fill(byte);
const keys = deriveKeys(nodeCrypto, findSecurityPolicy('Basic256Sha256'), {
  senderNonce: fillBytes(1),
  receiverNonce: fillBytes(2),
});

function buildPayload(sequenceNumber, body = [], requestId = 7) {
  return new UaWriter()
    .writeUint32(sequenceNumber)
    .writeUint32(requestId)
    .writeBytes(body)
    .toBytes();
}

test('key derivation matches the reference value', () => {
  expect(formatHex(keys.signingKey.subarray(0, 4))).toBe('A0 86 8E C0');
});

test.each([
  ['short', fillBytes(3, 31)],
  ['zero', fillBytes(0)],
  ['repeated', fillBytes(1)],
])('a %s nonce is refused', (_name, nonce) => {
  expect(() => assertFreshNonce(nonce, [fillBytes(1)])).toThrow('server nonce');
});

test('a receiver key above 2048 bits adds the high byte of the padding size', () => {
  const cipher = { plainBlockLength: 512 - 42, cipherBlockLength: 512 };
  expect([...createPadding(250, { signatureLength: 256, cipher })]).toEqual([
    ...fillBytes(0xb0, 433),
    1,
  ]);
});

describe.each([false, true])('a symmetric chunk, encrypted: %s', (isEncrypted) => {
  const { inbound, outbound } = createSymmetricProtection(
    nodeCrypto,
    { own: keys, peer: keys },
    isEncrypted,
  );
  const header = fillBytes(9, 16);

  test('gives back any payload', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 70, size: 'max' }), (payload) => {
        expect(unprotectChunk(protectChunk(header, payload, outbound), 16, inbound)).toEqual(
          payload,
        );
      }),
    );
  });

  test('is refused with any one bit changed', () => {
    const chunk = protectChunk(header, fillBytes(5, 20), outbound);
    for (let index = 0; index < chunk.length; index += 1) {
      const altered = chunk.slice();
      altered[index] ^= 1 << (index % 8);
      expect(() => unprotectChunk(altered, 16, inbound)).toThrow('signature');
    }
  });

  test('fits the size that its payload was cut for', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 300 }), (length) => {
        const payload = new Uint8Array(getMaxPayloadLength(length, outbound));
        return protectChunk(header, payload, outbound).length <= header.length + length;
      }),
    );
  });
});

describe('MessageAssembler', () => {
  test('joins continued chunks into one message', () => {
    const assembler = new MessageAssembler();
    const results = ['C', 'C', 'F'].map((type, index) =>
      assembler.addChunk(type, buildPayload(index, [index])),
    );
    expect(results).toEqual([null, null, { requestId: 7, body: Uint8Array.of(0, 1, 2) }]);
  });

  test('an abort chunk gives one error and discards the message', () => {
    const assembler = new MessageAssembler();
    assembler.addChunk('C', buildPayload(1, [1]));
    const abortBody = new UaWriter().writeUint32(0x80b9_0000).writeString('too large').toBytes();
    expect(assembler.addChunk('A', buildPayload(2, abortBody)).body.statusCode).toBe(0x80b9_0000);
    expect(assembler.addChunk('F', buildPayload(3, [2], 8)).body).toEqual(Uint8Array.of(2));
  });

  test.each([5, 4, 7])('sequence number %i after 5 is refused', (sequenceNumber) => {
    const assembler = new MessageAssembler();
    assembler.addChunk('F', buildPayload(5));
    expect(() => assembler.addChunk('F', buildPayload(sequenceNumber))).toThrow('sequence number');
  });

  test('the sequence number may wrap near its maximum', () => {
    const assembler = new MessageAssembler();
    assembler.addChunk('F', buildPayload(0xffff_fff0));
    expect(assembler.addChunk('F', buildPayload(1))).not.toBeNull();
  });

  test('an endless message is refused', () => {
    const assembler = new MessageAssembler();
    const addChunks = () => {
      for (let index = 0; index < 100; index += 1) {
        assembler.addChunk('C', buildPayload(index, new Uint8Array(60_000)));
      }
    };
    expect(addChunks).toThrow('message exceeds');
  });
});

describe('after a renewal', () => {
  function createRenewedCodec() {
    const codec = new ChannelCodec(null);
    for (const tokenId of [1, 2]) {
      const response = new UaWriter().writeUint32(0).writeUint32(9).writeUint32(tokenId);
      response.writeZeros(8).writeUint32(60_000).writeNull();
      codec.createOpenRequest().readResult(new UaReader(response.toBytes()));
    }
    let sequenceNumber = 0;
    return (tokenId) => {
      const header = startFrame('MSG', 'F').writeUint32(9).writeUint32(tokenId);
      return codec.decodeChunk(
        'MSG',
        'F',
        header.writeBytes(buildPayload(++sequenceNumber)).toBytes(),
      );
    };
  }

  test('a response with the old token still decodes', () => {
    expect(createRenewedCodec()(1)).toMatchObject({ requestId: 7 });
  });

  test('the old token is refused once the server has used the new one', () => {
    const decodeWithToken = createRenewedCodec();
    decodeWithToken(2);
    expect(() => decodeWithToken(1)).toThrow('tokenId 1');
  });
});
