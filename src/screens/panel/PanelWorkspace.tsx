// One canvas, with the active mode's bars, panes and sheets around it.
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PanelCanvas } from '../../canvas/PanelCanvas';
import { useProjectDataSource } from '../../canvas/useProjectDataSource';
import { useViewportController } from '../../canvas/useViewportController';
import type { Rect } from '../../domain/geometry';
import { createObservable } from '../../domain/observable';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { createThemedStyles } from '../../theme/useTheme';
import { useDesignMode } from './design/useDesignMode';
import type { PanelModeContext } from './panelMode';
import { useRunMode } from './run/useRunMode';

interface PanelWorkspaceProps extends Omit<
  PanelModeContext,
  'isActive' | 'viewportController' | 'previewRects'
> {
  isEditing: boolean;
}

export function PanelWorkspace({ isEditing, ...props }: PanelWorkspaceProps): ReactElement {
  const { clock, isActive } = useAppServices();
  const isAppActive = useObservable(isActive);
  const isFocused = useIsFocused();
  const styles = useStyles();
  const viewportController = useViewportController();
  const [previewRects] = useState(() => createObservable<ReadonlyMap<string, Rect>>(new Map()));

  const context = { ...props, viewportController, previewRects };
  const runMode = useRunMode({ ...context, isActive: !isEditing });
  const designMode = useDesignMode({ ...context, isActive: isEditing });
  const slots = isEditing ? designMode : runMode;
  const dataSource = useProjectDataSource(props.document, runMode.liveData);

  return (
    <View style={styles.screen}>
      {slots.header}
      <View style={styles.row}>
        {slots.leftPane}
        <PanelCanvas
          panel={props.panel}
          controller={viewportController}
          clock={clock}
          dataSource={dataSource}
          previewRects={previewRects}
          isEditing={isEditing}
          isInForeground={isAppActive && isFocused}
          overlay={slots.canvasOverlay}
          onTouchStart={slots.onTouchStart}
        />
        {slots.rightPane}
      </View>
      {slots.footer}
      {slots.sheets}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flex: 1, flexDirection: 'row' },
}));
