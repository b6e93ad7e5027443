// Everything that the app needs from a phone.
import type { AppDependencies } from '../services/appDependencies';
import { createDocumentFileStore } from './createDocumentFileStore';
import { createNativeTransport } from './createNativeTransport';
import { observeAppActivity } from './observeAppActivity';
import { observeNetwork } from './observeNetwork';
import { portableDependencies } from './portableDependencies';
import { quickCrypto } from './quickCrypto';
import { secureSecretStore } from './secureSecretStore';
import { systemFileExchange } from './systemFileExchange';

export function createPhoneDependencies(billing: AppDependencies['billing']): AppDependencies {
  return {
    ...portableDependencies,
    billing,
    isHttpAllowed: false,
    createTransport: createNativeTransport,
    crypto: quickCrypto,
    secrets: secureSecretStore,
    imageFiles: createDocumentFileStore('images'),
    fileExchange: systemFileExchange,
    isOnline: observeNetwork(),
    isActive: observeAppActivity(),
  };
}
