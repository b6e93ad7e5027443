import { importCommand } from './importCommand';

const DIRECTORY = 'src/services/tag-import/fixtures';

test('prints each tag with its scale, and each skipped row with its reason', async () => {
  const { exitCode, output } = await importCommand.run([
    `${DIRECTORY}/tia-station.db`,
    '--db-number',
    '3',
  ]);
  expect(exitCode).toBe(0);
  expect(output).toMatchObject({
    tags: [
      {
        name: 'Station.Auto',
        address: 'DB3.DBX0.0',
        dataType: 'Bool',
        description: '',
        scaleMul: 1,
        scaleOff: 0,
        unit: '',
      },
      { name: 'Station.Step' },
    ],
    skipped: expect.arrayContaining([
      { name: 'Station.P1', reason: expect.stringContaining('Pump Data') },
    ]),
  });
});

test.each([
  ['modbus-register-map.csv', '--address-base'],
  ['tia-station.db', '--db-number'],
])('%s asks for %s', (name, flag) =>
  expect(importCommand.run([`${DIRECTORY}/${name}`])).rejects.toThrow(flag),
);
