// The events that match a filter, as CSV, oldest first.
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import type { EventLog, LogFilter } from '../../runtime/eventLog';
import { formatCsv, type CsvCell } from '../csv/formatCsv';
import type { TextFormatter } from './alarmTexts';
import { describeLogEvent } from './describeLogEvent';

const PAGE_SIZE = 1000;
const COLUMNS = [
  'time',
  'kind',
  'event',
  'subject',
  'tag',
  'priority',
  'oldValue',
  'value',
  'unit',
  'result',
  'note',
  'isSimulated',
];

function formatTimestamp(timeMs: number): string {
  return formatRFC3339(timeMs, { fractionDigits: 3 });
}

/** Null if no event matches. */
export async function createEventCsv(
  eventLog: Pick<EventLog, 'listEvents'>,
  projectId: string,
  filter: LogFilter,
  formatter: TextFormatter,
): Promise<string | null> {
  const fileFormatter = { ...formatter, formatTime: formatTimestamp };
  const rows: CsvCell[][] = [];
  let cursor: number | undefined;
  do {
    const page = await eventLog.listEvents(projectId, { ...filter, cursor, pageSize: PAGE_SIZE });
    for (const { event } of page.rows) {
      const { action, subject, tagName, priority, oldValue, value, unit, result, note } =
        describeLogEvent(event, fileFormatter);
      const details = [subject, tagName, priority, oldValue, value, unit, result, note];
      rows.push([formatTimestamp(event.timeMs), event.kind, action, ...details, event.isSimulated]);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return rows.length === 0 ? null : formatCsv([COLUMNS, ...rows.reverse()]);
}
