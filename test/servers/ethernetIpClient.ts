// Creates the Logix and PCCC drivers for a loopback server, with short forms for tests.
import { nodeTransport } from '../../dev/nodeTransport';
import type { ConnectionOf } from '../../src/domain/connection';
import type { DataType } from '../../src/domain/dataType';
import type { ConnectionError } from '../../src/drivers/ConnectionError';
import type { DriverTag, RawValue, ReadBatch, WriteOptions } from '../../src/drivers/driver';
import { createLogixDriverFactory } from '../../src/drivers/ethernet-ip/logix/createLogixDriverFactory';
import { createPcccDriverFactory } from '../../src/drivers/ethernet-ip/pccc/createPcccDriverFactory';
import type { TcpTransport } from '../../src/drivers/transport';
import { buildConnection } from '../documentBuilders';
import { FakeClock } from '../FakeClock';

export interface ClientOptions {
  params?: { slot?: number; cipPath?: string };
  transport?: TcpTransport;
  clock?: FakeClock;
}

/** Takes data types by address. Each tag's id is its address. */
export function createTags(dataTypes: Record<string, DataType>): DriverTag[] {
  return Object.entries(dataTypes).map(([address, dataType]) => ({
    id: address,
    address,
    dataType,
    byteOrder: 'ABCD',
  }));
}

/** By tag id: the value, or for a Bad tag `{ bad: <reason key> }`. */
export function getValues({ results }: ReadBatch): Record<string, RawValue | { bad: string }> {
  return Object.fromEntries(
    [...results].map(([id, result]) => [
      id,
      result.quality === 'Bad' ? { bad: result.reason.key } : result.value,
    ]),
  );
}

export function createClient(
  protocol: 'Logix' | 'Pccc',
  port: number,
  options: ClientOptions = {},
) {
  const { params = {}, transport = nodeTransport, clock = new FakeClock() } = options;
  const failures: ConnectionError[] = [];
  const listener = { onFailure: (error: ConnectionError) => failures.push(error) };
  const connection = buildConnection({ protocol, port, params });
  const driver =
    protocol === 'Logix'
      ? createLogixDriverFactory({ transport, clock })(
          connection as ConnectionOf<'Logix'>,
          listener,
        )
      : createPcccDriverFactory({ transport, clock })(connection as ConnectionOf<'Pccc'>, listener);
  return {
    driver,
    clock,
    failures,
    readValues: async (dataTypes: Record<string, DataType>) =>
      getValues(await driver.readBatch(createTags(dataTypes))),
    /** Returns 'Confirmed', or the result and the key of its reason. */
    async writeValue(address: string, dataType: DataType, value: RawValue, write?: WriteOptions) {
      const outcome = await driver.write(createTags({ [address]: dataType })[0]!, value, write);
      return 'reason' in outcome ? `${outcome.result}: ${outcome.reason.key}` : outcome.result;
    },
  };
}
