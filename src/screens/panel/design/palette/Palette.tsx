// The widget types of the registry as tiles, and "From tags".
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../../components/Icon';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { spacing } from '../../../../theme/tokens';
import { getWidgetDefinition, WIDGET_TYPES } from '../../../../widgets/definitions';
import type { DesignerProps } from '../designer';
import { PaneBody } from '../PaneBody';
import { PaneHeader } from '../PaneHeader';
import { ToolButton } from '../ToolButton';
import { useDesignerActions } from '../useDesignerActions';
import { FromTagsTab } from './FromTagsTab';

const TABS = ['widgets', 'symbols', 'fromTags'] as const;

interface PaletteProps extends DesignerProps {
  columnCount: number;
  onClose?(): void;
}

export function Palette({ designer, columnCount, onClose }: PaletteProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { addWidget } = useDesignerActions(designer);
  const [tab, setTab] = useState<(typeof TABS)[number]>('widgets');
  const types = WIDGET_TYPES.filter((type) => getWidgetDefinition(type).group === tab);
  return (
    <>
      <PaneHeader
        title={t('designer.palette.title')}
        isTitleHidden={!onClose}
        tabs={TABS.map((value) => ({ value, label: t(`designer.palette.${value}`) }))}
        activeTab={tab}
        onChangeTab={(nextTab) => setTab(nextTab)}
        onClose={onClose}
      />
      <PaneBody key={tab} designer={designer}>
        {tab === 'fromTags' ? (
          <FromTagsTab designer={designer} />
        ) : (
          <View style={styles.grid}>
            {types.map((type) => {
              const { icon, nameKey, shortNameKey } = getWidgetDefinition(type);
              return (
                <View key={type} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <ToolButton
                    variant="tile"
                    icon={icon as IconName}
                    label={formatMessage({ key: shortNameKey })}
                    accessibilityLabel={t('designer.palette.add', {
                      name: formatMessage({ key: nameKey }),
                    })}
                    onPress={() => addWidget(type)}
                  />
                </View>
              );
            })}
          </View>
        )}
      </PaneBody>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
