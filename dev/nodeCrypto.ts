// Cryptography under Node, through the phone's adapter, for the probe command and tests.
import crypto from 'node:crypto';
import { createNodeCompatibleCrypto } from '../src/platform/createNodeCompatibleCrypto';

export const nodeCrypto = createNodeCompatibleCrypto(crypto);
