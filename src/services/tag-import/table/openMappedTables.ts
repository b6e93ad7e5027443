// Any other CSV file or workbook, read through a column mapping.
import type { Protocol } from '../../../domain/connection';
import { getProtocolDefinition } from '../../../drivers/registry';
import { createListEntry } from '../importModel';
import type { ImportSource } from '../importSource';
import { guessMapping } from './columns';
import { detectProtocol } from './detectProtocol';
import { readMappedRow } from './readMappedRow';
import { isRegisterCell } from './registerAddress';
import { readRows, sampleColumn, type Table } from './table';

function isAddressOf(protocol: Protocol, address: string): boolean {
  if (protocol === 'ModbusTcp') return isRegisterCell(address);
  return getProtocolDefinition(protocol).resolveAddress(address).isValid;
}

/** Without a header, text is a table only if most of its rows have several cells. */
function isTabular({ headerScore, rows }: Table): boolean {
  const filledRows = rows.filter((cells) => cells.some(Boolean));
  const dataRows = filledRows.filter(
    (cells) => cells.length > 1 && cells.some((cell) => /\d/.test(cell)),
  );
  return headerScore > 0 || dataRows.length > filledRows.length / 2;
}

export function openMappedTables(
  sheets: readonly Table[],
  expectedProtocol: Protocol | undefined,
): ImportSource | null {
  const tables = sheets
    .filter(isTabular)
    .sort((left, right) => right.headerScore - left.headerScore);
  const [firstTable] = tables;
  if (!firstTable) return null;
  const addresses = sampleColumn(firstTable, guessMapping(firstTable.headerKeys).address);
  const protocol = detectProtocol(addresses, isAddressOf, expectedProtocol);

  return {
    format: 'table',
    protocol,
    tables,
    needsByteOrder: getProtocolDefinition(protocol).hasByteOrder,
    async readContent({ table: options, byteOrder }, task) {
      if (!options) throw new Error('options.table is required for a mapped table');
      const table = tables[options.tableIndex]!;
      const rowEntries = await readRows(table, task, ({ cells }) => {
        const entry = readMappedRow(cells, table, options, protocol);
        // The order of the words of a number says nothing about the characters of a string.
        if (entry.kind === 'tag' && entry.tag.dataType !== 'String')
          entry.tag.byteOrder = byteOrder;
        return entry;
      });
      const otherSheets = tables
        .filter((other) => other !== table && other.headerScore > 0)
        .map(({ block, name }) =>
          createListEntry(block, name, { key: 'tagImport.skip.otherSheet' }),
        );
      return { entries: [...rowEntries, ...otherSheets], completeBlocks: [table.block] };
    },
  };
}
