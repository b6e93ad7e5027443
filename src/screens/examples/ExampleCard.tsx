// One example, with its picture and its two actions.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PanelThumbnail } from '../../canvas/PanelThumbnail';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { findStartPanel } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useCopyExample } from '../../hooks/useCopyExample';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/tokens';

const THUMBNAIL_HEIGHTS = { regular: 222, short: 80 };

interface ExampleCardProps {
  document: ProjectDocument;
  description: string;
  width: number;
}

export function ExampleCard({ document, description, width }: ExampleCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyExample = useCopyExample();
  const { id: projectId, name } = document.project;
  const height = THUMBNAIL_HEIGHTS[useIsShortWindow() ? 'short' : 'regular'];
  const panel = findStartPanel(document);
  return (
    <Card>
      {panel && <PanelThumbnail document={document} panel={panel} width={width} height={height} />}
      <View style={styles.body}>
        <AppText role="heading" variant="rowTitle">
          {name}
        </AppText>
        <AppText color="secondaryText">{description}</AppText>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('projects.copyToMine')}
            accessibilityLabel={t('projects.copyNamedToMine', { name })}
            onPress={() => copyExample(document)}
            style={styles.action}
          />
          <Button
            icon="play-arrow"
            label={t('actions.run')}
            accessibilityLabel={t('projects.runNamed', { name })}
            onPress={() => navigation.navigate('Panel', { projectId, mode: 'run' })}
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: 14, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
