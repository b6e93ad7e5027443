// The PCCC driver and the nodepccc client against one server, and the requests as tshark sees them.
import NodePccc from 'nodepccc';
import { connectPccc } from '../servers/ethernetIpFixture';
import { createRecordingTransport, decodeRequests } from './tshark';

const files = { B3: 2, T4: 3, C5: 1, R6: 1, N7: 301, F8: 2, L9: 2, ST10: 2 };

/**
 * Address, data type, and the values that the driver and nodepccc write. nodepccc cannot write a
 * timer, counter or control member: it sends six bytes for one word, and the wrong mask for a bit.
 */
const VALUES = [
  ['N7:0', 'Int16', -32_768, 123],
  ['N7:300', 'Int16', 500, -7],
  ['N7:1/15', 'Bool', true, true],
  ['B3:1/1', 'Bool', true, true],
  ['F8:1', 'Float32', -1.5, 1024.25],
  ['L9:1', 'Int32', -2_000_000_000, 70_000],
  ['S:5', 'Int16', 9, 10],
  ['T4:2.PRE', 'Int16', 100],
  ['T4:2.ACC', 'Int16', 42],
  ['T4:2.DN', 'Bool', true],
  ['C5:0.ACC', 'Int16', -3],
  ['R6:0.POS', 'Int16', 5],
  ['ST10:1', 'String', 'HELLO', 'Pump 12'],
];

async function withNodePccc(port, operation) {
  const client = new NodePccc({ silent: true });
  await new Promise((resolve, reject) =>
    client.initiateConnection({ host: '127.0.0.1', port }, (error) =>
      error ? reject(error) : resolve(),
    ),
  );
  try {
    return await new Promise((resolve) =>
      operation(client, (hasError, values) => resolve({ hasError, values })),
    );
  } finally {
    // dropConnection() would wait for a timer of 2.5 s.
    client.connectionCleanup();
  }
}

test.each(VALUES.map((row) => row.slice(0, 3)))(
  'nodepccc reads %s as the driver wrote it',
  async (address, dataType, value) => {
    const { server, writeValue } = await connectPccc({ files });
    expect(await writeValue(address, dataType, value)).toBe('Confirmed');
    const result = await withNodePccc(server.port, (client, finish) => {
      client.addItems(address);
      client.readAllItems(finish);
    });
    expect(result).toEqual({ hasError: false, values: { [address]: value } });
  },
);

test.each(VALUES.filter((row) => row.length === 4))(
  'the driver reads %s as nodepccc wrote it',
  async (address, dataType, _, value) => {
    const { server, readValues } = await connectPccc({ files });
    await withNodePccc(server.port, (client, finish) => client.writeItems(address, value, finish));
    expect(await readValues({ [address]: dataType })).toEqual({ [address]: value });
  },
);

test.each(['', '1,3'])('tshark decodes the commands with the path "%s"', async (cipPath) => {
  const { transport, segments } = createRecordingTransport();
  const { driver, readValues, writeValue } = await connectPccc(
    { files },
    { transport, params: { cipPath } },
  );
  await readValues({ 'N7:2': 'Int16', 'N7:4': 'Int16', 'I:2.1': 'Int16' });
  await writeValue('T4:2.PRE', 'Int16', 100);
  await writeValue('B3:1/1', 'Bool', true);
  await driver.close();

  const fields = [
    'tns.code',
    'fnc.code_0f',
    'byte.size',
    'file.num',
    'file.type',
    'element.num',
    'subelement.num',
  ].map((field) => `cip.pccc.${field}`);
  const rows = decodeRequests(segments, { port: 44_818, fields, filter: 'enip.command == 0x6f' });
  expect(rows.map((row) => Object.values(row).join(' ').trim())).toEqual([
    '0x0001 0xa2 0x06 0x07 0x89 0x02 0x00',
    '0x0002 0xa2 0x02 0x01 0x8c 0x02 0x01',
    '0x0003 0xaa 0x02 0x04 0x86 0x02 0x01',
    // tshark does not decode the address of a masked write.
    '0x0004 0xab',
  ]);
});
