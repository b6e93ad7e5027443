// Every connection of a run, with the cause of its fault and a way to retry.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import type { SessionConnection } from '../../../runtime/connectionStatus';
import { spacing } from '../../../theme/tokens';
import { STATUS_APPEARANCE } from '../../sync/statusAppearance';
import { calculateRetrySeconds, getConnectionTone } from './summarizeConnections';

interface ConnectionsSheetProps {
  connections: readonly SessionConnection[];
  nowMs: number;
  hasUpdate: boolean;
  onRetry(connectionId: string): void;
  onClose(): void;
}

export function ConnectionsSheet(props: ConnectionsSheetProps): ReactElement {
  const { connections, nowMs, hasUpdate, onRetry, onClose } = props;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  return (
    <Sheet title={t('run.connections.title')} onClose={onClose}>
      {connections.length === 0 && (
        <AppText color="secondaryText">{t('run.connections.empty')}</AppText>
      )}
      {connections.map((connection) => {
        const { connectionId, name, state, reason, retryAtMs } = connection;
        const isRetrying = state === 'Connecting' && reason !== null;
        return (
          <Card key={connectionId} isPadded>
            <View style={styles.row}>
              <AppText variant="rowTitle" numberOfLines={2} style={styles.fill}>
                {name}
              </AppText>
              <Badge
                hasDot
                tone={getConnectionTone(connection)}
                label={t(`run.connections.states.${state}`)}
              />
            </View>
            {reason && <AppText>{formatMessage(reason)}</AppText>}
            {(state === 'Error' || isRetrying) && (
              <View style={styles.row}>
                <AppText variant="caption" color="secondaryText" style={styles.fill}>
                  {retryAtMs !== null &&
                    t('run.connections.nextRetry', {
                      seconds: calculateRetrySeconds(retryAtMs, nowMs),
                    })}
                </AppText>
                <Button
                  variant="secondary"
                  icon="refresh"
                  label={t('run.connections.retry')}
                  accessibilityLabel={t('run.connections.retryFor', { name })}
                  isBusy={isRetrying}
                  onPress={() => onRetry(connectionId)}
                />
              </View>
            )}
          </Card>
        );
      })}
      {hasUpdate && (
        <Notice
          {...STATUS_APPEARANCE.UpdateAvailable}
          title={t('sync.statuses.UpdateAvailable.label')}
          text={t('sync.updateWhileRunning')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
