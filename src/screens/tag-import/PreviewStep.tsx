// The third step: every row with its result, and the selection of new tags.
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { NoMatchState } from '../../components/NoMatchState';
import { Notice } from '../../components/Notice';
import { MAX_TAGS_PER_CONNECTION, type Connection } from '../../domain/connection';
import { filterByQuery } from '../../domain/filterByQuery';
import { useSelection } from '../../hooks/useSelection';
import type { ImportDecision } from '../../services/tag-import/applyImport';
import type { ImportPlan } from '../../services/tag-import/planImport';
import { spacing } from '../../theme/tokens';
import { PreviewActions } from './PreviewActions';
import {
  listPreviewItems,
  PREVIEW_SECTIONS,
  type PreviewItem,
  type PreviewSection,
} from './previewItems';
import { PreviewRow } from './PreviewRow';

interface PreviewStepProps {
  plan: ImportPlan;
  connection: Connection;
  progressBar: ReactNode;
  onOpenGroup(groupKey: string): void;
  onImport(decision: ImportDecision): void;
}

function listTagKeys(items: readonly PreviewItem[]): string[] {
  return items.filter(({ content }) => content.kind === 'tag').map(({ key }) => key);
}

export function PreviewStep({
  plan,
  connection,
  progressBar,
  onOpenGroup,
  onImport,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const itemsBySection = useMemo(() => listPreviewItems(plan), [plan]);
  const sections = PREVIEW_SECTIONS.filter((name) => itemsBySection[name].length > 0);
  const [section, setSection] = useState<PreviewSection>(sections[0] ?? 'new');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => filterByQuery(itemsBySection[section], deferredQuery, (item) => item.searchTexts),
    [itemsBySection, section, deferredQuery],
  );

  // The new rows of a repeated import include those that the user left out before.
  const capacity = MAX_TAGS_PER_CONNECTION - connection.tags.length;
  const isRepeated = plan.updates.some(({ entry }) => !entry.isOwnExport);
  const isPreselected = !isRepeated && plan.newRows.length <= capacity;
  const selection = useSelection(isPreselected ? listTagKeys(itemsBySection.new) : []);
  const selectedEntries = useMemo(
    () =>
      itemsBySection.new.flatMap(({ key, content }) =>
        content.kind === 'tag' && selection.ids.has(key) ? [content] : [],
      ),
    [itemsBySection, selection.ids],
  );
  const listedKeys = useMemo(() => listTagKeys(items), [items]);
  const isAllSelected = listedKeys.length > 0 && listedKeys.every((key) => selection.ids.has(key));

  if (sections.length === 0) {
    return (
      <EmptyState
        badgeIcon="search"
        title={t('tagImport.preview.emptyTitle')}
        text={t('tagImport.preview.emptyText')}
      />
    );
  }
  return (
    <>
      <CardList
        key={section}
        items={items}
        getKey={({ key }) => key}
        renderRow={(item) => (
          <PreviewRow
            item={item}
            isSelected={selection.ids.has(item.key)}
            onToggle={() => selection.toggle(item.key)}
            onOpen={() => onOpenGroup(item.key)}
          />
        )}
        header={
          <>
            <ChipRow<PreviewSection>
              options={sections.map((value) => ({
                value,
                label: t(`tagImport.preview.sections.${value}`, {
                  rowCount: itemsBySection[value].length,
                }),
              }))}
              value={section}
              onChange={setSection}
            />
            <View style={styles.searchRow}>
              <View style={styles.search}>
                <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
              </View>
              {section === 'new' && (
                <Button
                  variant="plain"
                  label={t(
                    isAllSelected ? 'tagImport.preview.selectNone' : 'tagImport.preview.selectAll',
                  )}
                  isDisabled={listedKeys.length === 0}
                  onPress={() => selection.toggleAll(listedKeys)}
                />
              )}
            </View>
            {section === 'changed' && <Notice text={t('tagImport.preview.changedHelp')} />}
            {section === 'missing' && (
              <Notice tone="warning" text={t('tagImport.preview.missingHelp')} />
            )}
          </>
        }
        empty={query === '' ? undefined : <NoMatchState query={query} />}
      />
      <BottomBar>
        {progressBar || (
          <PreviewActions
            plan={plan}
            selectedEntries={selectedEntries}
            capacity={capacity}
            onImport={onImport}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  search: { flex: 1 },
});
