// What a register map leaves open, with one of its rows shown under each answer.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields/SelectField';
import { getProtocolDefinition } from '../../drivers/registry';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useLocale } from '../../hooks/useLocale';
import { parseFactor, type ScaleMode } from '../../services/tag-import/table/parseScale';
import {
  isReference,
  isRegisterCell,
  resolveRegisterAddress,
  type Numbering,
} from '../../services/tag-import/table/registerAddress';
import { findScaleSample, type TableQuestion } from '../../services/tag-import/table/tableOptions';
import { formatPreviewNumber } from '../tags/formatPreviewNumber';
import { ChoiceCard } from './ChoiceCard';
import type { TableOptionsProps } from './ColumnMappingCard';

const EXAMPLE_RAW_VALUE = 1234;
const MODBUS_TABLES = ['hr', 'ir', 'coil', 'di'] as const;
const SCALE_MODES = ['multiply', 'divide'] as const;

interface TableQuestionsProps extends TableOptionsProps {
  questions: readonly TableQuestion[];
  isSubmitted: boolean;
}

export function TableQuestions(props: TableQuestionsProps): ReactElement {
  const { table, protocol, questions, options, isSubmitted, onChange } = props;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { decimalSeparator } = useLocale();
  const definition = getProtocolDefinition(protocol);
  const { mapping, radix = 10, defaultTable = 'hr' } = options;
  const getCell = (cells: string[] | undefined, index = -1): string => cells?.[index]?.trim() ?? '';

  function bindQuestion<Question extends TableQuestion>(question: Question) {
    const value = options[question];
    return {
      label: t(`tagImport.options.${question as TableQuestion}`),
      error: isSubmitted && value === undefined ? t('tagImport.options.required') : undefined,
      value,
      onChange: (answer: typeof value) => onChange({ ...options, [question]: answer }),
    };
  }

  // Register 0 cannot show counting from 1.
  const registerRows = table.rows
    .slice(0, 200)
    .filter((cells) => isRegisterCell(getCell(cells, mapping.address)));
  const addressRow =
    registerRows.find((cells) => /[1-9a-f]/i.test(getCell(cells, mapping.address))) ??
    registerRows[0];
  const text = getCell(addressRow, mapping.address);
  const numberings: Numbering[] = ['fromZero', 'fromOne'];
  if (isReference(text) || options.numbering === 'reference') numberings.unshift('reference');

  function describeNumbering(numbering: Numbering): string | undefined {
    const tableCell = mapping.table === undefined ? undefined : getCell(addressRow, mapping.table);
    const cells = { address: text, table: tableCell, bit: '' };
    const location = resolveRegisterAddress(cells, false, { numbering, radix, defaultTable });
    const resolution = 'key' in location ? null : definition.resolveAddress(location.address);
    if (!resolution?.isValid) return undefined;
    return t('tagImport.options.addressExample', {
      text,
      meaning: formatMessage(resolution.meaning),
    });
  }

  function describeScaleMode(mode: ScaleMode): string {
    const cells = findScaleSample(table, mapping);
    const factor = Number(parseFactor(getCell(cells, mapping.scale), mode, table));
    const value = formatPreviewNumber(EXAMPLE_RAW_VALUE * factor, decimalSeparator);
    return t('tagImport.options.scaleExample', {
      name: getCell(cells, mapping.name ?? mapping.description ?? mapping.address),
      raw: EXAMPLE_RAW_VALUE,
      value: `${value} ${getCell(cells, mapping.unit).replace(/^[\d.,\s]+(?!\/)/, '')}`.trim(),
    });
  }

  return (
    <>
      {questions.includes('radix') && (
        <ChoiceCard
          {...bindQuestion('radix')}
          options={[
            { value: 10, label: t('tagImport.options.radixes.decimal') },
            { value: 16, label: t('tagImport.options.radixes.hexadecimal') },
          ]}
        />
      )}
      {questions.includes('numbering') && (
        <ChoiceCard
          {...bindQuestion('numbering')}
          help={t('tagImport.options.numberingHelp')}
          options={numberings.map((value) => ({
            value,
            label: t(`tagImport.options.numberings.${value}`),
            description: describeNumbering(value),
          }))}
        />
      )}
      {questions.includes('defaultTable') && (
        <SelectField
          {...bindQuestion('defaultTable')}
          options={MODBUS_TABLES.map((value) => ({
            value,
            label: t(`tagImport.options.tables.${value}`),
          }))}
        />
      )}
      {questions.includes('defaultDataType') && (
        <SelectField
          {...bindQuestion('defaultDataType')}
          options={definition.dataTypes.map((value) => ({ value, label: value }))}
        />
      )}
      {questions.includes('scaleMode') && (
        <ChoiceCard
          {...bindQuestion('scaleMode')}
          options={SCALE_MODES.map((value) => ({
            value,
            label: t(`tagImport.options.scaleModes.${value}`),
            description: describeScaleMode(value),
          }))}
        />
      )}
    </>
  );
}
