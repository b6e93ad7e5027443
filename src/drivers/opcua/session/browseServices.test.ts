import { createNumericNodeId } from '../encoding/nodeId';
import { browseReferences } from './browseServices';

function createChannel(childCount, pageSize) {
  const typeIds = [];
  const send = async ({ typeId }) => {
    const remainingCount = childCount - typeIds.length * pageSize;
    typeIds.push(typeId);
    return {
      statusCode: 0,
      continuationPoint: new Uint8Array(remainingCount > pageSize ? 1 : 0),
      references: new Array(Math.min(pageSize, remainingCount)).fill({}),
    };
  };
  return { send, typeIds };
}

test('250 children in pages of 100 take two BrowseNext requests', async () => {
  const channel = createChannel(250, 100);
  expect(await browseReferences(channel, createNumericNodeId(85))).toHaveLength(250);
  expect(channel.typeIds).toEqual([527, 533, 533]);
});

test.each([1000, 0])('endless pages of %i children end with an error', async (pageSize) => {
  await expect(
    browseReferences(createChannel(Infinity, pageSize), createNumericNodeId(85)),
  ).rejects.toMatchObject({ reason: { key: 'opcUa.browse.tooManyChildren' } });
});
