import Papa from 'papaparse';
import { buildWriteEvents } from '../../../test/buildWriteEvents';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { createI18n } from '../../locales/createI18n';
import { formatMessage } from '../../locales/formatMessage';
import { createEventLog } from '../../storage/history/createEventLog';
import { HISTORY_MIGRATIONS } from '../../storage/history/historyMigrations';
import { createEventCsv } from './createEventCsv';

async function exportEvents(events, filter = {}) {
  const log = createEventLog(await openTestDatabase(HISTORY_MIGRATIONS));
  await log.appendEvents('a', events);
  const i18n = createI18n();
  const formatter = { t: i18n.t, formatMessage: (message) => formatMessage(i18n, message) };
  const csv = await createEventCsv(log, 'a', filter, formatter);
  return csv && Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('every page is exported, oldest first, with its exact time', async () => {
  const events = buildWriteEvents(2001);
  const rows = await exportEvents(events);
  expect(rows.map(({ time }) => Date.parse(time))).toEqual(events.map(({ timeMs }) => timeMs));
});

test('a refused write has its values, result and reason', async () => {
  const outcome = { result: 'Refused', reason: { key: 'runtime.noNetwork' } };
  const fields = { oldValue: -1.5, newValue: 2, outcome, isSimulated: true };
  expect(await exportEvents(buildWriteEvents(1, fields))).toMatchObject([
    { oldValue: '-1.5', value: '2', result: 'Refused', note: 'No network', isSimulated: 'true' },
  ]);
});

test('a name that looks like a formula stays text', async () => {
  const [row] = await exportEvents(buildWriteEvents(1, { tagName: '=A1,"x"' }));
  expect(row.tag).toBe(`'=A1,"x"`);
});

test('a period without watching names its start', async () => {
  const sinceMs = Date.UTC(2026, 0, 15, 12);
  const event = { kind: 'notWatched', timeMs: sinceMs + 1, sinceMs, cause: 'background' };
  const [row] = await exportEvents([{ ...event, isSimulated: false }]);
  expect(Date.parse(row.note.replace('In the background since ', ''))).toBe(sinceMs);
});

test('a filter that matches nothing gives no file', async () => {
  expect(await exportEvents(buildWriteEvents(1), { kinds: ['alarm'] })).toBeNull();
});
