// Every alarm that is not Normal, with the actions for all of them.
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import type { AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { needsAcknowledgement } from '../../runtime/alarms/alarmStateMachine';
import type { Annunciator } from '../../services/alarms/Annunciator';
import { spacing } from '../../theme/tokens';
import { ActiveAlarmCard } from './ActiveAlarmCard';
import { AlarmMenu } from './AlarmMenu';
import { guardAcknowledgements } from './guardAcknowledgements';

/** A new alarm goes to the top, and must not arrive out of view. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface ActiveAlarmListProps {
  alarms: AlarmMonitor;
  annunciator: Annunciator;
  hasDefinitions: boolean;
  findWidgetAction(tagId: string): (() => void) | null;
  onClose(): void;
}

export function ActiveAlarmList(props: ActiveAlarmListProps): ReactElement {
  const { annunciator, hasDefinitions, findWidgetAction, onClose } = props;
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const alarms = useMemo(() => guardAcknowledgements(props.alarms, clock), [props.alarms, clock]);
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const entries = useObservable(alarms.entries);
  const isSounding = useObservable(annunciator.isSounding);
  const unacknowledgedIds = entries.flatMap(({ id, state }) =>
    needsAcknowledgement(state) ? [id] : [],
  );
  const menuEntry = entries.find(({ id }) => id === menuEntryId);
  if (menuEntryId !== null && !menuEntry) setMenuEntryId(null);
  const showWidget = menuEntry?.tag && findWidgetAction(menuEntry.tag.id);

  if (entries.length === 0) {
    return (
      <EmptyState
        badgeIcon="check"
        title={t('alarms.active.emptyTitle')}
        text={t(hasDefinitions ? 'alarms.active.emptyText' : 'alarms.active.undefinedText')}
      />
    );
  }
  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          renderItem={({ item }) => (
            <ActiveAlarmCard entry={item} alarms={alarms} onOpenMenu={setMenuEntryId} />
          )}
          ListFooterComponent={
            <AppText variant="caption" color="secondaryText" style={styles.hint}>
              {t('alarms.active.hint')}
            </AppText>
          }
          contentContainerStyle={styles.content}
        />
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="volume-off"
            label={t('alarms.active.silence')}
            isDisabled={!isSounding}
            onPress={() => annunciator.silence()}
          />
          <Button
            label={t('alarms.active.acknowledgeAll')}
            isDisabled={unacknowledgedIds.length === 0}
            onPress={() => alarms.acknowledge(unacknowledgedIds)}
          />
        </ButtonRow>
      </View>
      {menuEntry && (
        <AlarmMenu
          entry={menuEntry}
          alarms={alarms}
          onShowWidget={
            showWidget
              ? () => {
                  onClose();
                  showWidget();
                }
              : null
          }
          onClose={() => setMenuEntryId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: spacing.md },
  content: { paddingHorizontal: spacing.lg },
  hint: { textAlign: 'center' },
  actions: { padding: spacing.lg, paddingTop: spacing.md },
});
