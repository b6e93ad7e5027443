// One project of the list: its start panel, name, age and protocols.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PanelCard } from '../project/PanelCard';
import { findStartPanel } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { spacing } from '../../theme/tokens';
import { useReview } from '../project-files/useReview';
import { useSync } from '../sync/useSync';
import { ProjectBadges } from './ProjectBadges';

const THUMBNAIL_HEIGHT = 222;
const MAX_BADGE_COUNT = 2;

interface ProjectCardProps {
  document: ProjectDocument;
  width: number;
  onOpen(): void;
  onOpenMenu(): void;
}

export function ProjectCard({ document, ...cardProps }: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTime();
  const { project, panels, connections } = document;
  const protocols = [...new Set(connections.map(({ protocol }) => protocol))];
  const edited = t('projects.edited', { time: formatRelativeTime(project.updatedAt) });
  const status = useSync((sync) => sync.getStatus(project.id));
  const needsReview = useReview(document) !== null;
  return (
    <PanelCard
      {...cardProps}
      document={document}
      panel={findStartPanel(document)}
      thumbnailHeight={THUMBNAIL_HEIGHT}
      title={project.name}
      subtitle={`${t('panels.count', { count: panels.length })} · ${edited}`}
      openLabel={t('projects.open', { name: project.name })}
      cornerBadge={<ProjectBadges status={status} needsReview={needsReview} />}
      trailing={
        <View style={styles.badges}>
          {protocols.slice(0, MAX_BADGE_COUNT).map((protocol) => (
            <Badge key={protocol} label={t(`connections.protocols.${protocol}.short`)} />
          ))}
          {protocols.length > MAX_BADGE_COUNT && (
            <AppText variant="label" color="secondaryText">
              +{protocols.length - MAX_BADGE_COUNT}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
