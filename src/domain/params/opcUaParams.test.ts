import { parseEndpointUrl } from './opcUaParams';

test.each([
  [
    'opc.tcp://plant.local:4841/UA/Server',
    'plant.local',
    4841,
    'opc.tcp://plant.local:4841/UA/Server',
  ],
  [' 192.168.1.10 ', '192.168.1.10', 4840, 'opc.tcp://192.168.1.10:4840'],
  ['OPC.TCP://[fe80::1]:48010', 'fe80::1', 48_010, 'opc.tcp://[fe80::1]:48010'],
])('"%s" gives its host, port and full URL', (text, host, port, endpointUrl) => {
  expect(parseEndpointUrl(text)).toMatchObject({ host, port, endpointUrl });
});

test.each(['', 'opc.tcp://', 'https://plant.local', 'plant local', 'plant.local:port'])(
  '"%s" is not an endpoint URL',
  (text) => expect(parseEndpointUrl(text)).toBeNull(),
);
