// A card with a picture of a panel, a title and a menu button, for panels and projects.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PanelThumbnail } from '../../canvas/PanelThumbnail';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { Panel } from '../../domain/panel';
import type { ProjectDocument } from '../../domain/projectDocument';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface PanelCardProps {
  document: ProjectDocument;
  panel: Panel | undefined;
  width: number;
  thumbnailHeight: number;
  title: string;
  subtitle: string;
  openLabel: string;
  /** Over the top right corner of the picture. */
  cornerBadge?: ReactNode;
  trailing?: ReactNode;
  onOpen(): void;
  onOpenMenu(): void;
}

export function PanelCard(props: PanelCardProps): ReactElement {
  const { document, panel, width, thumbnailHeight: height, title, onOpenMenu } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Touchable
        label={props.openLabel}
        accessibilityHint={props.subtitle}
        onPress={props.onOpen}
        onLongPress={onOpenMenu}
      >
        {panel && panel.widgets.length > 0 ? (
          <PanelThumbnail document={document} panel={panel} width={width} height={height} />
        ) : (
          <View style={[styles.blank, { height }]}>
            <Icon name="dashboard-customize" size={32} color="secondaryText" />
            <AppText variant="caption" color="secondaryText">
              {t('panels.noWidgets')}
            </AppText>
          </View>
        )}
        <View style={styles.cornerBadge}>{props.cornerBadge}</View>
        <View style={styles.caption}>
          <View style={styles.texts}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {props.subtitle}
            </AppText>
          </View>
          {props.trailing}
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="more-vert"
          label={t('actions.moreFor', { name: title })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.inset,
  },
  cornerBadge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  caption: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: MIN_TOUCH_SIZE - spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  menu: { position: 'absolute', right: 0, bottom: spacing.sm },
}));
