// Buttons for what the gestures do, and the way back to the present.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { PlotGestureHandlers } from './createPlotGesture';

interface ChartToolbarProps extends Omit<PlotGestureHandlers, 'onCursor'> {
  isLive: boolean;
  onGoLive(): void;
}

export function ChartToolbar({ isLive, onGoLive, onPan, onZoom }: ChartToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={t('trends.earlier')} onPress={() => onPan(-0.5)} />
      <IconButton icon="zoom-out" label={t('trends.zoomOut')} onPress={() => onZoom(0.5, 0.5)} />
      <IconButton icon="zoom-in" label={t('trends.zoomIn')} onPress={() => onZoom(2, 0.5)} />
      <IconButton icon="chevron-right" label={t('trends.later')} onPress={() => onPan(0.5)} />
      <View style={styles.end}>
        {isLive ? (
          <Badge hasDot tone="success" label={t('trends.live')} />
        ) : (
          <Button variant="secondary" label={t('trends.goLive')} onPress={onGoLive} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  end: { flex: 1, alignItems: 'flex-end' },
});
