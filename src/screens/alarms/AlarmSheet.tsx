// The active alarms and the latest events, over the running panel.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import type { AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import type { Annunciator } from '../../services/alarms/Annunciator';
import { spacing } from '../../theme/tokens';
import { ActiveAlarmList } from './ActiveAlarmList';
import { EventList } from './EventList';

const SHEET_HEIGHT = 500;
const TABS = ['active', 'history'] as const;

export interface AlarmSheetProps {
  projectId: string;
  alarms: AlarmMonitor;
  annunciator: Annunciator;
  hasDefinitions: boolean;
  /** Returns what shows a widget of tagId, or null if no panel has one. */
  findWidgetAction(tagId: string): (() => void) | null;
  onOpenLog(): void;
  onClose(): void;
}

export function AlarmSheet({ projectId, onOpenLog, ...listProps }: AlarmSheetProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');

  function openLog(): void {
    listProps.onClose();
    onOpenLog();
  }

  return (
    <Sheet
      isList
      listHeight={SHEET_HEIGHT}
      title={t('alarms.title')}
      onClose={listProps.onClose}
      footer={
        tab === 'history' && (
          <Button
            variant="secondary"
            icon="filter-list"
            label={t('alarms.log.open')}
            onPress={openLog}
            style={styles.logButton}
          />
        )
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('alarms.title')}
          options={TABS.map((value) => ({ value, label: t(`alarms.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
      </View>
      {tab === 'active' ? <ActiveAlarmList {...listProps} /> : <EventList projectId={projectId} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg },
  logButton: { marginTop: spacing.md },
});
