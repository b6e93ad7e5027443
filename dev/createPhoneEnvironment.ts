// A phone's development build: everything is real but the store.
import { createPhoneDependencies } from '../src/platform/createPhoneDependencies';
import { portableDependencies } from '../src/platform/portableDependencies';
import type { DevelopmentEnvironment } from './developmentEnvironment';
import { FakeBilling } from './FakeBilling';

export async function createEnvironment(): Promise<DevelopmentEnvironment> {
  const billing = await FakeBilling.load(portableDependencies.settingsStorage);
  const dependencies = { ...createPhoneDependencies(billing), isHttpAllowed: true };
  return { dependencies, controls: { billing } };
}
