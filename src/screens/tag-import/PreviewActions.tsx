// The foot of the preview: what will be stored, the acceptance of writable tags, and Import.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SwitchField } from '../../components/fields/SwitchField';
import { Notice } from '../../components/Notice';
import { isNewWriteTarget, type ImportDecision } from '../../services/tag-import/applyImport';
import type { TagEntry } from '../../services/tag-import/importModel';
import type { ImportPlan } from '../../services/tag-import/planImport';

interface PreviewActionsProps {
  plan: ImportPlan;
  selectedEntries: readonly TagEntry[];
  /** How many more tags the connection can hold. */
  capacity: number;
  onImport(decision: ImportDecision): void;
}

export function PreviewActions({
  plan,
  selectedEntries,
  capacity,
  onImport,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation();
  // An acceptance covers the selection that it was given for.
  const [acceptedEntries, setAcceptedEntries] = useState<readonly TagEntry[] | null>(null);
  const isWriteAccepted = acceptedEntries === selectedEntries;
  const selected = selectedEntries.length;
  const changed = plan.updates.filter(({ isChanged }) => isChanged).length;
  const missing = plan.missingTags.length;
  const hasChanges = changed + missing > 0;
  const writeTargetCount =
    selectedEntries.filter(isNewWriteTarget).length +
    plan.updates.filter(({ needsAcceptance }) => needsAcceptance).length;
  const excess = selected - capacity;

  function getLabel(): string {
    if (hasChanges) return t('tagImport.preview.apply');
    if (selected > 0) return t('tagImport.preview.import', { count: selected });
    return t(
      plan.newRows.length > 0 ? 'tagImport.preview.selectFirst' : 'tagImport.preview.nothing',
    );
  }

  return (
    <>
      {writeTargetCount > 0 && (
        <SwitchField
          label={t('tagImport.preview.acceptWrites', { count: writeTargetCount })}
          help={t('tagImport.preview.acceptWritesHelp')}
          value={isWriteAccepted}
          onChange={(isAccepted) => setAcceptedEntries(isAccepted ? selectedEntries : null)}
        />
      )}
      {excess > 0 ? (
        <Notice
          tone="danger"
          text={t('tagImport.preview.overLimit', { count: capacity, excess })}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" style={styles.summary}>
          {hasChanges
            ? t('tagImport.preview.summary', { selected, changed, missing })
            : t('tagImport.preview.capacity', { selected, capacity })}
        </AppText>
      )}
      <Button
        label={getLabel()}
        isDisabled={excess > 0 || (selected === 0 && !hasChanges)}
        onPress={() => onImport({ selectedEntries, isWriteAccepted })}
      />
    </>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });
