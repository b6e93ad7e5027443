// The title and tabs of the palette or the properties.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Option } from '../../../components/fields/option';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { spacing } from '../../../theme/tokens';

interface PaneHeaderProps<Tab> {
  title: string;
  isTitleHidden?: boolean;
  icon?: IconName;
  actions?: ReactNode;
  tabs: readonly Option<Tab>[];
  activeTab: Tab;
  onChangeTab(tab: Tab): void;
  onClose?(): void;
}

export function PaneHeader<Tab extends string>(props: PaneHeaderProps<Tab>): ReactElement {
  const { title, isTitleHidden, icon, actions, tabs, activeTab, onChangeTab, onClose } = props;
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isTitleHidden && styles.untitled]}>
      {!isTitleHidden && (
        <View style={styles.heading}>
          {icon && <IconTile name={icon} />}
          <AppText
            role="heading"
            variant="sheetTitle"
            numberOfLines={2}
            style={[styles.title, icon && styles.afterIcon]}
          >
            {title}
          </AppText>
          {actions}
          {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
        </View>
      )}
      <SegmentedControl label={title} options={tabs} value={activeTab} onChange={onChangeTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  untitled: { paddingTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  afterIcon: { marginLeft: spacing.md },
});
