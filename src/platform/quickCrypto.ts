// The phone's cryptography: OpenSSL, through react-native-quick-crypto.
import QuickCrypto from 'react-native-quick-crypto';
import {
  createNodeCompatibleCrypto,
  type NodeCompatibleCrypto,
} from './createNodeCompatibleCrypto';

// The package implements Node's API, but declares its own Buffer and KeyObject types.
export const quickCrypto = createNodeCompatibleCrypto(
  QuickCrypto as unknown as NodeCompatibleCrypto,
);
