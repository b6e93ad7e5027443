// One connection, with the result of its last Test or run. It opens no socket.
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { Connection } from '../../domain/connection';
import { useAppServices } from '../../hooks/useAppServices';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { SimulateSwitch } from '../simulation/SimulateSwitch';
import { useIsSimulating } from '../simulation/useIsSimulating';
import { describeConnection, PROTOCOL_ICONS, STATE_TONES } from './describeConnection';

interface ConnectionCardProps {
  projectId: string;
  connection: Connection;
  isTesting: boolean;
  onOpen(): void;
  onOpenMenu(): void;
}

export function ConnectionCard(props: ConnectionCardProps): ReactElement {
  const { projectId, connection, isTesting, onOpen, onOpenMenu } = props;
  const { t } = useTranslation();
  const { runtime } = useAppServices();
  const formatMessage = useFormatMessage();
  const formatRelativeTime = useRelativeTime();
  const styles = useStyles();
  const report = useSyncExternalStore(
    useCallback(
      (listener: () => void) => runtime.subscribeToConnectionReports(listener),
      [runtime],
    ),
    () => runtime.getConnectionReport(projectId, connection),
  );

  const state = isTesting ? 'Connecting' : (report?.state ?? 'Disconnected');
  const isSimulating = useIsSimulating(projectId, connection.id) && !isTesting;
  const stateLabel = t(isSimulating ? 'simulation.simulating' : `connections.states.${state}`);
  const scan = report?.scan;
  const statistics = [
    [t('projects.sections.tags'), String(connection.tags.length)],
    [
      t('connections.scanTime'),
      scan ? t('settings.milliseconds', { value: Math.round(scan.durationMs) }) : '–',
    ],
    [t('connections.requests'), scan ? String(scan.requestCount) : '–'],
  ];
  const lastUse = report
    ? t(report.source === 'test' ? 'connections.lastTest' : 'connections.lastRun', {
        time: formatRelativeTime(report.timeMs),
      })
    : t('connections.notTried');

  return (
    <Card>
      <Touchable
        label={t('connections.editNamed', { name: connection.name })}
        accessibilityHint={`${stateLabel}. ${lastUse}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={styles.heading}
      >
        <IconTile name={PROTOCOL_ICONS[connection.protocol]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
              {connection.name}
            </AppText>
            <Badge hasDot tone={isSimulating ? 'warning' : STATE_TONES[state]} label={stateLabel} />
          </View>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {describeConnection(connection, t)}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.body}>
        {report?.reason && !isTesting && (
          <Notice
            tone={report.state === 'Error' ? 'danger' : 'warning'}
            text={formatMessage(report.reason)}
          />
        )}
        <Row>
          {statistics.map(([label, value]) => (
            <View key={label} accessible>
              <AppText variant="value">{value}</AppText>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
            </View>
          ))}
        </Row>
        {connection.protocol !== 'Simulated' && (
          <SimulateSwitch projectId={projectId} connection={connection} />
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="secondaryText" style={styles.texts}>
          {lastUse}
        </AppText>
        <IconButton
          icon="more-vert"
          label={t('actions.moreFor', { name: connection.name })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  body: {
    marginHorizontal: 14,
    paddingTop: spacing.md,
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
}));
