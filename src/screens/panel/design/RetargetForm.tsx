// The rule of "Duplicate with other tags", over a preview of its matches and misses.
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { SelectField } from '../../../components/fields/SelectField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/Row';
import { copyAlarms } from '../../../designer/derivedAlarms';
import {
  indexMatches,
  listBoundTags,
  matchTags,
  retargetWidgets,
  type RetargetRule,
} from '../../../designer/retarget';
import { suggestReplacements } from '../../../designer/suggestReplacements';
import { relabelAlarmMessage, replaceInLabel } from '../../../designer/textReplacement';
import type { Alarm } from '../../../domain/alarm';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { MAX_TAG_NAME_LENGTH } from '../../../domain/tag';
import { useAppServices } from '../../../hooks/useAppServices';
import { spacing } from '../../../theme/tokens';
import type { Widget } from '../../../widgets/definitions';
import { TagMatchRow } from './TagMatchRow';

export interface RetargetResult {
  /** Rebound, but still with the ids of the originals. */
  widgets: Widget[];
  alarms: Alarm[];
  /** Applies the rule to a text that belongs to no widget. */
  relabelText(text: string): string;
}

interface RetargetFormProps {
  document: ProjectDocument;
  widgets: readonly Widget[];
  onSubmit(result: RetargetResult): void | Promise<void>;
}

export function RetargetForm({ document, widgets, onSubmit }: RetargetFormProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useAppServices();
  const sources = listBoundTags(document, widgets);
  const tagNames = sources.map(({ tag }) => tag.name);
  const [suggestions] = useState(() => suggestReplacements(sources));
  const [rule, setRule] = useState<RetargetRule>({
    searchText: '',
    replacementText: '',
    connectionId: null,
    keepsUnchangedTags: false,
    ...suggestions[0],
  });
  const [includesAlarms, setIncludesAlarms] = useState(true);
  const updateRule = (changes: Partial<RetargetRule>): void => setRule({ ...rule, ...changes });

  const hasRule = rule.searchText !== '' || rule.connectionId !== null;
  const matches = hasRule ? matchTags(document, sources, rule) : [];
  const misses = matches.filter((match) => !match.target);
  const newTagIds = indexMatches(matches);
  const connectionName = document.connections.find(({ id }) => id === rule.connectionId)?.name;
  const alarms = copyAlarms(
    document.alarms,
    newTagIds,
    (message) => relabelAlarmMessage(message, rule, tagNames, connectionName),
    createId,
  );

  const summary =
    matches.length === 0
      ? t('designer.retarget.noTags')
      : t('designer.retarget.summary', { matchCount: newTagIds.size, count: matches.length });

  const fields = (
    <View style={styles.fields}>
      <Row>
        <TextField
          isLiteral
          label={t('designer.retarget.search')}
          placeholder="P101"
          maxLength={MAX_TAG_NAME_LENGTH}
          value={rule.searchText}
          onChange={(searchText) => updateRule({ searchText })}
        />
        <TextField
          isLiteral
          label={t('designer.retarget.replacement')}
          placeholder="P102"
          maxLength={MAX_TAG_NAME_LENGTH}
          value={rule.replacementText}
          onChange={(replacementText) => updateRule({ replacementText })}
        />
      </Row>
      {suggestions.length > 1 && (
        <ChipRow
          options={suggestions.map((suggestion, index) => ({
            value: index,
            label: t('designer.retarget.suggestion', { ...suggestion }),
          }))}
          value={suggestions.findIndex(
            ({ searchText, replacementText }) =>
              searchText === rule.searchText && replacementText === rule.replacementText,
          )}
          onChange={(index) => updateRule({ ...suggestions[index] })}
        />
      )}
      {document.connections.length > 1 && (
        <SelectField
          label={t('designer.retarget.connection')}
          options={[
            { value: null, label: t('designer.retarget.sameConnection') },
            ...document.connections.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={rule.connectionId}
          onChange={(connectionId) => updateRule({ connectionId })}
        />
      )}
      {misses.some(({ outcome }) => outcome === 'unchanged') && (
        <SwitchField
          label={t('designer.retarget.keepUnchanged')}
          help={t('designer.retarget.keepUnchangedHelp')}
          value={rule.keepsUnchangedTags}
          onChange={(keepsUnchangedTags) => updateRule({ keepsUnchangedTags })}
        />
      )}
      {alarms.length > 0 && (
        <SwitchField
          label={t('designer.retarget.copyAlarms', { count: alarms.length })}
          value={includesAlarms}
          onChange={setIncludesAlarms}
        />
      )}
      <AppText variant="label" color="secondaryText">
        {hasRule ? summary : t('designer.copy.retargetHelp')}
      </AppText>
    </View>
  );

  return (
    <>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={fields}
        data={[...misses, ...matches.filter((match) => match.target)]}
        keyExtractor={({ source }) => source.tag.id}
        renderItem={({ item }) => (
          <TagMatchRow match={item} keepsUnchangedTags={rule.keepsUnchangedTags} />
        )}
      />
      <Button
        label={t('actions.duplicate')}
        isDisabled={!hasRule}
        style={styles.submit}
        onPress={() =>
          onSubmit({
            widgets: retargetWidgets(widgets, matches, rule),
            alarms: includesAlarms ? alarms : [],
            relabelText: (text) => replaceInLabel(text, rule, tagNames),
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, gap: spacing.md },
  submit: { margin: spacing.lg, marginTop: spacing.sm },
});
