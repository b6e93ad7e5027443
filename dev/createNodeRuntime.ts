// The app's runtime and drivers under Node, for the probe command and integration tests.
import { randomUUID } from 'node:crypto';
import { createObservable } from '../src/domain/observable';
import { createDriverFactory } from '../src/drivers/createDriverFactory';
import { resolveTagAddress } from '../src/drivers/registry';
import { systemClock } from '../src/platform/systemClock';
import { createRuntime } from '../src/runtime/createRuntime';
import type { Runtime } from '../src/runtime/runtime';
import { createMemoryDeviceState } from './createMemoryDeviceState';
import { createProbeSecurity, type ProbeSecurityOptions } from './createProbeSecurity';
import { nodeTransport } from './nodeTransport';

export function createNodeRuntime(
  securityOptions: ProbeSecurityOptions,
  clock = systemClock,
): Runtime {
  const security = createProbeSecurity(securityOptions);
  return createRuntime({
    clock,
    createDriver: createDriverFactory({ transport: nodeTransport, clock, security }),
    resolveAddress: resolveTagAddress,
    isOnline: createObservable(true),
    isActive: createObservable(true),
    deviceState: createMemoryDeviceState(),
    createId: randomUUID,
  });
}
