// A real Runtime on a fake clock, scripted devices and in-memory device state.
import { randomUUID } from 'node:crypto';
import { createMemoryDeviceState } from '../dev/createMemoryDeviceState';
import type { Alarm } from '../src/domain/alarm';
import type { ConnectionInput } from '../src/domain/connection';
import { createObservable } from '../src/domain/observable';
import type { Tag } from '../src/domain/tag';
import { createRuntime } from '../src/runtime/createRuntime';
import type { RuntimeDependencies } from '../src/runtime/runtime';
import type { SessionEvent } from '../src/runtime/runtimeSession';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from './documentBuilders';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDriver';

export function createTestRuntime(
  deviceState = createMemoryDeviceState(),
  eventLog?: RuntimeDependencies['eventLog'],
) {
  const clock = new FakeClock();
  const device = new FakeDevice();
  /** Answers on port 503. */
  const otherDevice = new FakeDevice();
  const isOnline = createObservable(true);
  const isActive = createObservable(true);
  const runtime = createRuntime({
    clock,
    isOnline,
    isActive,
    deviceState,
    eventLog,
    createId: randomUUID,
    createDriver: (connection, listener) =>
      (connection.port === 503 ? otherDevice : device).createDriver(connection, listener),
    resolveAddress: (_protocol, { address, dataType }) => ({
      isValid: true,
      canonicalAddress: address.toLowerCase(),
      meaning: { key: 'runtime.value.notRead' },
      dataTypes: [dataType],
      isWritable: !address.startsWith('input'),
    }),
  });
  return { clock, device, otherDevice, isOnline, isActive, deviceState, runtime };
}

type TagFields = Record<string, Partial<Tag>>;

/** Each key is the id, name and address of a writable tag. */
export function buildTags(tags: TagFields): Tag[] {
  return Object.entries(tags).map(([id, fields]) =>
    buildTag({ id, name: id, address: id, access: 'ReadWrite', ...fields }),
  );
}

/** Panel "main" shows every tag, and panel "empty" none. */
export function buildRunDocument(
  tags: TagFields,
  connection: Partial<ConnectionInput> = {},
  alarms: Alarm[] = [],
) {
  const widgets = Object.keys(tags).map((tagId) => buildWidget({ bindings: { value: tagId } }));
  return buildDocument({
    project: { id: 'project' },
    panels: [buildPanel({ id: 'main', widgets }), buildPanel({ id: 'empty' })],
    connections: [buildConnection({ id: 'plc', tags: buildTags(tags), ...connection })],
    alarms,
  });
}

/** Starts document and lets its first scan finish. */
export async function startTestSession(
  document: ReturnType<typeof buildRunDocument>,
  testRuntime = createTestRuntime(),
) {
  const session = testRuntime.runtime.startSession(document);
  const events: SessionEvent[] = [];
  session.subscribeToEvents((event) => events.push(event));
  await testRuntime.clock.advance(0);
  const getStatus = () => session.connections.get()[0]!;
  return { ...testRuntime, document, session, events, getStatus };
}
