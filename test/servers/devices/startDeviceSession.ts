// Runs a panel that shows the tags of a TestDevice, with the app's own runtime and drivers.
import { randomUUID } from 'node:crypto';
import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import { createObservable } from '../../../src/domain/observable';
import {
  createDriverFactory,
  type DriverDependencies,
} from '../../../src/drivers/createDriverFactory';
import { resolveTagAddress } from '../../../src/drivers/registry';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { buildRunDocument } from '../../createTestRuntime';
import type { DeviceTag } from './testDevice';

/** The id of each tag is its address. */
export function startDeviceSession(
  dependencies: DriverDependencies,
  connection: Parameters<typeof buildRunDocument>[1],
  tags: readonly DeviceTag[],
) {
  const isActive = createObservable(true);
  const runtime = createRuntime({
    clock: dependencies.clock,
    createDriver: createDriverFactory(dependencies),
    resolveAddress: resolveTagAddress,
    isOnline: createObservable(true),
    isActive,
    deviceState: createMemoryDeviceState(),
    createId: randomUUID,
  });
  const tagFields = tags.map(({ address, dataType }, index) => [
    address,
    { dataType, name: `Tag${index}` },
  ]);
  const session = runtime.startSession(buildRunDocument(Object.fromEntries(tagFields), connection));
  return { runtime, session, isActive };
}
