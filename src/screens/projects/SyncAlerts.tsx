// Above the projects: an outage, the conflicts to resolve and the invitations to answer.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSection } from '../../components/CardSection';
import { Notice } from '../../components/Notice';
import type { Project } from '../../domain/projectDocument';
import type { ServerState } from '../../services/sync/getSyncStatus';
import { spacing } from '../../theme/tokens';
import { InvitationCard } from '../sync/InvitationCard';
import { OutageNotice } from '../sync/OutageNotice';

interface SyncAlertsProps {
  server: ServerState;
  conflictingProjects: readonly Project[];
}

export function SyncAlerts({ server, conflictingProjects }: SyncAlertsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.alerts}>
      {server.outage && <OutageNotice outage={server.outage} />}
      {conflictingProjects.map(({ id, name }) => (
        <Notice
          key={id}
          tone="danger"
          icon="call-split"
          title={name}
          text={t('sync.statuses.Conflict.text')}
          action={{
            label: t('sync.conflict.open'),
            onPress: () => navigation.navigate('ProjectSync', { projectId: id }),
          }}
        />
      ))}
      {server.invitations.length > 0 && (
        <CardSection title={t('sync.server.invitations')}>
          {server.invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        </CardSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alerts: { gap: spacing.md } });
