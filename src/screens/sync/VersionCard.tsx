// One side of a conflict, with a picture of its start panel.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelThumbnail } from '../../canvas/PanelThumbnail';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { findStartPanel } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { spacing } from '../../theme/tokens';
import { describeContents } from './describeVersion';

const THUMBNAIL_HEIGHT = 132;

interface VersionCardProps {
  label: string;
  document: ProjectDocument;
  author?: string;
}

export function VersionCard({ label, document, author }: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTime();
  const [width, setWidth] = useState(0);
  const panel = findStartPanel(document);
  const edited = t('projects.edited', { time: formatRelativeTime(document.project.updatedAt) });
  return (
    <Card style={styles.card}>
      <View style={styles.thumbnail} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {panel && width > 0 && (
          <PanelThumbnail
            document={document}
            panel={panel}
            width={width}
            height={THUMBNAIL_HEIGHT}
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="label" color="primary">
          {label}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {document.project.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {[edited, ...describeContents(document, t), author].filter(Boolean).join('\n')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  thumbnail: { height: THUMBNAIL_HEIGHT },
  texts: { padding: spacing.md, gap: 2 },
});
