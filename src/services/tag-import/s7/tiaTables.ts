// TIA Portal's PLC tag tables and HMI tag tables, as spreadsheets.
import { createCompleteContent, createListEntry } from '../importModel';
import type { ImportSource } from '../importSource';
import { parseLinearScale } from '../table/parseScale';
import { findColumn, readRows, type Row, type Table } from '../table/table';
import { createSymbolEntry } from './createSymbolEntry';

const NO_VALUE = /^<no value>$/i;
const HMI_SCALE_COLUMNS = ['startvalueplc', 'endvalueplc', 'startvaluehmi', 'endvaluehmi'];

function getValue(row: Row, header: string): string {
  return row.getCell(header).replace(NO_VALUE, '');
}

/** There is one comment column per project language. */
function getComment(row: Row, table: Table): string {
  const headers = table.headerKeys.filter((header) => header.startsWith('comment'));
  return headers.map((header) => getValue(row, header)).find(Boolean) ?? '';
}

export function openPlcTagTable(table: Table): ImportSource | null {
  if (['name', 'datatype', 'logicaladdress'].some((key) => findColumn(table, key) < 0)) return null;
  return {
    format: 'tiaPlcTags',
    protocol: 'S7',
    async readContent(_options, task) {
      const entries = await readRows(table, task, (row) =>
        createSymbolEntry({
          block: row.getCell('path') || table.block,
          name: row.getCell('name'),
          address: row.getCell('logicaladdress'),
          typeName: row.getCell('datatype'),
          fields: { description: getComment(row, table) },
        }),
      );
      return createCompleteContent(entries);
    },
  };
}

export function openHmiTagTable(table: Table): ImportSource | null {
  const hasColumn = (key: string): boolean => findColumn(table, key) >= 0;
  const isHmiTable = /^hmi ?tags$/i.test(table.name) || hasColumn('plctag');
  if (!isHmiTable || !['name', 'datatype', 'address'].every(hasColumn)) return null;
  const plcColumn = findColumn(table, 'connection');
  const plcNames = [...new Set(table.rows.map((cells) => cells[plcColumn]?.trim() ?? ''))].filter(
    (name) => name !== '' && !NO_VALUE.test(name),
  );

  return {
    format: 'tiaHmiTags',
    protocol: 'S7',
    plcNames: plcNames.length > 1 ? plcNames : undefined,
    async readContent({ plcName }, task) {
      const entries = await readRows(table, task, (row) => {
        const block = `HMI ${row.getCell('path') || table.block}`;
        const name = row.getCell('name');
        const address = getValue(row, 'address');
        const rowPlcName = getValue(row, 'connection');
        if (address === '' || /^symbolic/i.test(row.getCell('accessmethod'))) {
          const key = rowPlcName ? 'tagImport.skip.symbolicAccess' : 'tagImport.skip.noAddress';
          return createListEntry(block, name, { key });
        }
        if (plcNames.length > 1 && rowPlcName !== plcName) {
          const params = { name: rowPlcName };
          return createListEntry(block, name, { key: 'tagImport.skip.otherPlc', params });
        }
        if (/^bcd$/i.test(row.getCell('coding'))) {
          const params = { typeName: 'BCD' };
          return createListEntry(block, name, { key: 'tagImport.skip.type', params });
        }
        const scale = /^(true|yes|1|wahr)$/i.test(row.getCell('linearscaling'))
          ? parseLinearScale(HMI_SCALE_COLUMNS.map(row.getCell), table)
          : { scaleMul: 1, scaleOff: 0 };
        if ('key' in scale) return createListEntry(block, name, scale);
        const fields = { ...scale, description: getComment(row, table) };
        return createSymbolEntry({
          block,
          name,
          address,
          typeName: row.getCell('datatype'),
          fields,
        });
      });
      return createCompleteContent(entries);
    },
  };
}
