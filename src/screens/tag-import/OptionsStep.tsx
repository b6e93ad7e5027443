// The second step: the questions that the files leave open.
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { BYTE_ORDERS } from '../../domain/dataType';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { TEXT_ENCODINGS, type TextEncoding } from '../../services/tag-import/files/decodeText';
import type { ImportOptions } from '../../services/tag-import/importSource';
import { findDbNumberProblem, suggestSheetOptions } from '../../services/tag-import/importOptions';
import type { OpenedFiles } from '../../services/tag-import/openFiles';
import { listTableQuestions } from '../../services/tag-import/table/tableOptions';
import { ColumnMappingCard } from './ColumnMappingCard';
import { TableQuestions } from './TableQuestions';

interface OptionsStepProps {
  files: OpenedFiles;
  initialOptions: ImportOptions;
  progressBar: ReactNode;
  onChangeEncoding(encoding: TextEncoding): void;
  /** An answer has changed, so a preview that is under way no longer matches the screen. */
  onEdit(): void;
  onSubmit(options: ImportOptions): void;
}

export function OptionsStep({
  files,
  initialOptions,
  progressBar,
  onChangeEncoding,
  onEdit,
  onSubmit,
}: OptionsStepProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const [options, setOptions] = useState(initialOptions);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { blockNames = [], plcNames, tables = [], protocol } = files;
  const tableOptions = options.table;
  const table = tableOptions && tables[tableOptions.tableIndex];
  const questions = useMemo(
    () => (table ? listTableQuestions(table, tableOptions, protocol) : []),
    [table, tableOptions, protocol],
  );

  function updateOptions(changes: Partial<ImportOptions>): void {
    onEdit();
    setOptions({ ...options, ...changes });
  }

  function setDbNumber(blockName: string, dbNumber: number | undefined): void {
    const dbNumbers = new Map(options.dbNumbers);
    if (dbNumber === undefined) dbNumbers.delete(blockName);
    else dbNumbers.set(blockName, dbNumber);
    updateOptions({ dbNumbers });
  }

  const lacksAddress = tableOptions !== undefined && tableOptions.mapping.address === undefined;
  const lacksPlc = plcNames !== undefined && options.plcName === undefined;
  const isIncomplete =
    lacksAddress ||
    lacksPlc ||
    blockNames.some((name) => findDbNumberProblem(name, options)) ||
    questions.some((question) => tableOptions?.[question] === undefined);

  // The unanswered question can be out of view.
  const actions = (
    <>
      {isSubmitted && isIncomplete && (
        <Notice tone="danger" text={t('tagImport.options.incomplete')} />
      )}
      <Button
        label={t('tagImport.options.preview')}
        onPress={() => (isIncomplete ? setIsSubmitted(true) : onSubmit(options))}
      />
    </>
  );
  const dbNumberHelp = t(
    blockNames.length > 1 ? 'tagImport.options.dbNumberOptional' : 'tagImport.options.dbNumberHelp',
  );
  return (
    <ScrollBody footer={progressBar || actions}>
      {lacksAddress ? (
        <Notice tone="warning" icon="view-column" text={t('tagImport.options.addressRequired')} />
      ) : (
        <Notice
          icon="description"
          title={files.formats.map((format) => t(`tagImport.formats.${format}`)).join(', ')}
          text={t('tagImport.options.introduction')}
        />
      )}
      {files.encoding && (
        <SelectField
          label={t('tagImport.options.encoding')}
          help={t('tagImport.options.encodingHelp')}
          options={TEXT_ENCODINGS.map((value) => ({
            value,
            label: t(`tagImport.options.encodings.${value}`),
          }))}
          value={files.encoding}
          onChange={onChangeEncoding}
        />
      )}
      {blockNames.map((name, index) => {
        const problem = isSubmitted && findDbNumberProblem(name, options);
        return (
          <NumberField
            key={name}
            isOptional
            isNaturalNumber
            label={t('tagImport.options.dbNumber', { name })}
            help={index === 0 ? dbNumberHelp : undefined}
            error={problem ? formatMessage(problem) : undefined}
            value={options.dbNumbers.get(name)}
            onChange={(dbNumber) => setDbNumber(name, dbNumber)}
          />
        );
      })}
      {plcNames && (
        <SelectField
          label={t('tagImport.options.plcName')}
          help={t('tagImport.options.plcNameHelp')}
          error={isSubmitted && lacksPlc ? t('tagImport.options.required') : undefined}
          options={plcNames.map((name) => ({ value: name, label: name }))}
          value={options.plcName}
          onChange={(plcName) => updateOptions({ plcName })}
        />
      )}
      {tables.length > 1 && (
        <SelectField
          label={t('tagImport.options.sheet')}
          options={tables.map(({ name }, index) => ({ value: index, label: name }))}
          value={tableOptions?.tableIndex}
          onChange={(index) =>
            updateOptions({ table: suggestSheetOptions(tables, index, protocol) })
          }
        />
      )}
      {table && !lacksAddress && (
        <TableQuestions
          table={table}
          protocol={protocol}
          questions={questions}
          options={tableOptions}
          isSubmitted={isSubmitted}
          onChange={(changed) => updateOptions({ table: changed })}
        />
      )}
      {files.needsByteOrder && (
        <SelectField
          label={t('tagImport.options.byteOrder')}
          help={t('tagImport.options.byteOrderHelp')}
          options={BYTE_ORDERS.map((value) => ({
            value,
            label: t(`tagImport.options.byteOrders.${value}`),
          }))}
          value={options.byteOrder}
          onChange={(byteOrder) => updateOptions({ byteOrder })}
        />
      )}
      {table && (
        <ColumnMappingCard
          table={table}
          protocol={protocol}
          options={tableOptions}
          onChange={(changed) => updateOptions({ table: changed })}
        />
      )}
    </ScrollBody>
  );
}
