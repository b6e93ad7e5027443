// Which column of a table holds which field of a tag.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../components/CardSection';
import { SelectRow } from '../../components/SelectRow';
import type { Protocol } from '../../domain/connection';
import { COLUMN_FIELDS, type ColumnField } from '../../services/tag-import/table/columns';
import { sampleColumn, type Table } from '../../services/tag-import/table/table';
import { changeColumn, type TableOptions } from '../../services/tag-import/table/tableOptions';

const MODBUS_FIELDS: readonly ColumnField[] = ['table', 'bit', 'registerCount'];
const MAX_COLUMN_COUNT = 60;
const MAX_SAMPLE_LENGTH = 40;

export interface TableOptionsProps {
  table: Table;
  protocol: Protocol;
  options: TableOptions;
  onChange(options: TableOptions): void;
}

export function ColumnMappingCard({
  table,
  protocol,
  options,
  onChange,
}: TableOptionsProps): ReactElement {
  const { t } = useTranslation();
  const columns = useMemo(
    () =>
      table.headers.slice(0, MAX_COLUMN_COUNT).map((header, index) => ({
        value: index,
        label: header || t('tagImport.options.column', { number: index + 1 }),
        description: sampleColumn(table, index, 2)
          .join(', ')
          .replace(/\s+/g, ' ')
          .slice(0, MAX_SAMPLE_LENGTH),
      })),
    [table, t],
  );
  const fields = COLUMN_FIELDS.filter(
    (field) => protocol === 'ModbusTcp' || !MODBUS_FIELDS.includes(field),
  );
  return (
    <CardSection title={t('tagImport.options.columns')}>
      {fields.map((field) => (
        <SelectRow<number | undefined>
          key={field}
          label={t(`tagImport.options.fields.${field}`)}
          help={columns[options.mapping[field] ?? -1]?.description}
          options={[{ value: undefined, label: t('tagImport.options.noColumn') }, ...columns]}
          value={options.mapping[field]}
          onChange={(index) => onChange(changeColumn(table, options, field, index))}
        />
      ))}
    </CardSection>
  );
}
