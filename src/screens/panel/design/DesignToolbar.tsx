// The tools within reach of the thumb. They change with the selection.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { checkProject } from '../../../designer/projectCheck';
import { useAppServices } from '../../../hooks/useAppServices';
import { useObservable } from '../../../hooks/useObservable';
import { spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { DesignerProps } from './designer';
import { TOOLBAR_HEIGHT } from './designerLayout';
import { ToolButton, type ToolButtonProps } from './ToolButton';
import { useDesignerActions } from './useDesignerActions';
import { useSelectedWidgets } from './useSelectedWidgets';

interface DesignToolbarProps extends DesignerProps {
  isVertical?: boolean;
  /** The palette and the properties are always visible, so no tool opens them. */
  hasFixedPanes?: boolean;
}

export function DesignToolbar({
  designer,
  isVertical,
  hasFixedPanes = false,
}: DesignToolbarProps): ReactElement {
  const { editor, ui, document } = designer;
  const { t } = useTranslation();
  const { bottom, left } = useSafeAreaInsets();
  const styles = useStyles();
  const actions = useDesignerActions(designer);
  const count = useSelectedWidgets(designer).length;
  const isMultiSelecting = useObservable(ui.isMultiSelecting);
  const clipboard = useObservable(useAppServices().widgetClipboard);
  const problemCount = useMemo(() => checkProject(document).length, [document]);
  const showsPanelTools = count === 0 || hasFixedPanes;

  function toggleMultiSelect(): void {
    ui.dock.set(null);
    ui.isMultiSelecting.set(!isMultiSelecting);
    if (isMultiSelecting) editor.select([]);
  }

  const tools: (ToolButtonProps | false)[] = [
    !hasFixedPanes &&
      !isMultiSelecting && {
        icon: 'add-box',
        label: t('actions.add'),
        onPress: () => ui.dock.set('palette'),
      },
    isMultiSelecting && {
      icon: 'done',
      label: t('actions.done'),
      isActive: true,
      onPress: toggleMultiSelect,
    },
    showsPanelTools &&
      !isMultiSelecting && {
        icon: 'highlight-alt',
        label: t('designer.toolbar.select'),
        onPress: toggleMultiSelect,
      },
    count > 0 && {
      icon: 'align-horizontal-left',
      label: t('designer.toolbar.align'),
      onPress: () => ui.showProperties('layout'),
    },
    count > 0 && {
      icon: 'content-copy',
      label: t('designer.toolbar.copy'),
      onPress: () => ui.sheet.set('copy'),
    },
    count > 0 &&
      !hasFixedPanes && {
        icon: 'tune',
        label: count > 1 ? t('designer.toolbar.editCount', { count }) : t('actions.edit'),
        onPress: () => ui.showProperties('data'),
      },
    count > 0 && {
      icon: 'delete-outline',
      label: t('actions.delete'),
      onPress: actions.deleteSelection,
    },
    showsPanelTools && {
      icon: 'content-paste',
      label: t('designer.toolbar.paste'),
      isDisabled: !clipboard,
      onPress: actions.pasteClipboard,
    },
    showsPanelTools && {
      icon: 'fact-check',
      label: t('designer.toolbar.check'),
      accessibilityLabel: t('designer.toolbar.checkWithCount', { count: problemCount }),
      badgeCount: problemCount,
      onPress: () => ui.sheet.set('check'),
    },
    showsPanelTools && {
      icon: 'more-horiz',
      label: t('designer.toolbar.more'),
      onPress: () => ui.sheet.set('more'),
    },
  ];

  return (
    <View
      role="toolbar"
      aria-label={t('designer.toolbar.label')}
      style={
        isVertical
          ? [styles.rail, { paddingLeft: left, paddingBottom: bottom }]
          : [styles.bar, { height: TOOLBAR_HEIGHT + bottom, paddingBottom: bottom }]
      }
    >
      {tools.map(
        (tool) =>
          tool && (
            <View key={tool.icon} style={isVertical ? styles.railSlot : styles.barSlot}>
              <ToolButton variant="toolbar" {...tool} />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barSlot: { flexGrow: 1, flexShrink: 1, minWidth: 56, maxWidth: 96, padding: spacing.xs },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  railSlot: {
    flex: 1,
    maxHeight: 72,
    width: 80,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
}));
