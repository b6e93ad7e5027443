// The Read and Write services.
import { createProtocolError } from '../../ConnectionError';
import type { RawValue } from '../../driver';
import type { PriorityOptions } from '../../RequestQueue';
import type { SecureChannel } from '../channel/SecureChannel';
import type { NodeId } from '../encoding/nodeId';
import type { ServiceRequest } from '../encoding/serviceMessage';
import { getStatusClass, StatusError } from '../encoding/statusCode';
import type { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { readDataValue, writeDataValue, type DataValue } from '../encoding/variant';

const READ_TYPE_ID = 631;
const WRITE_TYPE_ID = 673;
const NO_TIMESTAMPS = 3;

export const ATTRIBUTE_ID = {
  description: 5,
  value: 13,
  dataType: 14,
  valueRank: 15,
  userAccessLevel: 18,
};

export interface AttributeRef {
  nodeId: NodeId;
  attributeId: number;
}

/** Results are matched by position, so a different count would attach values to wrong nodes. */
export function readResults<Result>(
  reader: UaReader,
  expectedCount: number,
  readResult: () => Result,
): Result[] {
  const count = reader.readLength();
  if (count !== expectedCount) {
    throw createProtocolError(`result count must be ${expectedCount}, received ${count}`);
  }
  return Array.from({ length: count }, readResult);
}

export function createWriteRequest(
  nodeId: NodeId,
  typeId: number,
  value: RawValue,
): ServiceRequest<number> {
  const writer = new UaWriter().writeUint32(1).writeNodeId(nodeId);
  writer.writeUint32(ATTRIBUTE_ID.value).writeNull();
  return {
    typeId: WRITE_TYPE_ID,
    body: writeDataValue(writer, typeId, value).toBytes(),
    readResult: (reader) => readResults(reader, 1, () => reader.readUint32())[0]!,
  };
}

interface ReadStep {
  attributes: readonly AttributeRef[];
  request: ServiceRequest<DataValue[]>;
  /** Replace this step once the server has found it too large. */
  halves?: ReadStep[];
}

function createReadStep(attributes: readonly AttributeRef[]): ReadStep {
  const writer = new UaWriter().writeZeros(8).writeUint32(NO_TIMESTAMPS);
  writer.writeArray(attributes, ({ nodeId, attributeId }) => {
    // No index range and no data encoding.
    writer.writeNodeId(nodeId).writeUint32(attributeId).writeNull().writeUint16(0).writeNull();
  });
  const readResult = (reader: UaReader): DataValue[] =>
    readResults(reader, attributes.length, () => readDataValue(reader));
  return { attributes, request: { typeId: READ_TYPE_ID, body: writer.toBytes(), readResult } };
}

function createReadSteps(attributes: readonly AttributeRef[], maxCount: number): ReadStep[] {
  return Array.from({ length: Math.ceil(attributes.length / maxCount) }, (_, index) =>
    createReadStep(attributes.slice(index * maxCount, (index + 1) * maxCount)),
  );
}

/** A list of attributes as encoded requests, which can be sent again and again. */
export class ReadPlan {
  private readonly steps: ReadStep[];

  constructor(attributes: readonly AttributeRef[], maxNodesPerRead: number) {
    this.steps = createReadSteps(attributes, maxNodesPerRead);
  }

  /** Returns one DataValue per attribute. Rejects only with a ConnectionError. */
  async execute(
    channel: SecureChannel,
    options?: PriorityOptions,
  ): Promise<{ dataValues: DataValue[]; requestCount: number }> {
    let requestCount = 0;
    const readSteps = async (steps: readonly ReadStep[]): Promise<DataValue[]> =>
      ([] as DataValue[]).concat(...(await Promise.all(steps.map(readStep))));

    async function readStep(step: ReadStep): Promise<DataValue[]> {
      if (step.halves) return readSteps(step.halves);
      requestCount += 1;
      try {
        return await channel.send(step.request, options);
      } catch (error) {
        if (!(error instanceof StatusError)) throw error;
        const { statusCode } = error;
        const { attributes } = step;
        if (getStatusClass(statusCode) !== 'size' || attributes.length === 1) {
          return attributes.map(() => ({ statusCode, typeId: 0, isArray: false, value: null }));
        }
        step.halves = createReadSteps(attributes, Math.ceil(attributes.length / 2));
        return readSteps(step.halves);
      }
    }

    const dataValues = await readSteps(this.steps);
    return { dataValues, requestCount };
  }
}
