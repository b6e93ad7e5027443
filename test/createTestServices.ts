// The app's real services on in-memory devices, with the scripted runtime of createTestRuntime.
import { randomUUID } from 'node:crypto';
import { openSqlJsConnection } from '../dev/openSqlJsConnection';
import { createI18n } from '../src/locales/createI18n';
import type { AppDependencies } from '../src/services/appDependencies';
import { createAppServices } from '../src/services/createAppServices';
import { createTestRuntime } from './createTestRuntime';

const resolveNull = async () => null;
const resolveVoid = async () => undefined;
const resolveEmpty = async () => [];

export async function createTestServices(overrides: object = {}) {
  const testRuntime = createTestRuntime();
  const { clock, isActive, isOnline, runtime } = testRuntime;
  const i18n = createI18n();
  // What a panel never uses, such as sockets, cryptography and pickers, is left out
  // unless overrides has it.
  const dependencies = {
    clock,
    isActive,
    isOnline,
    createId: randomUUID,
    getPreferredLanguages: () => ['en'],
    createTransport: () => undefined,
    openDatabase: () => openSqlJsConnection(),
    settingsStorage: { getItem: resolveNull, setItem: resolveVoid },
    secrets: { get: resolveNull, set: resolveVoid, delete: resolveVoid },
    imageFiles: { list: resolveEmpty },
    haptics: { play: () => undefined },
    billing: { getEntitlement: () => new Promise(() => undefined) },
    ...overrides,
  } as unknown as AppDependencies;
  const services = { ...(await createAppServices(dependencies, i18n)), runtime };
  return { ...testRuntime, i18n, services };
}
