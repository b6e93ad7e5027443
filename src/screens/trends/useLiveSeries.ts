// The series of a trend widget with their live samples. It renders again every second.
import { useEffect, useMemo, useState } from 'react';
import { indexTags } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import type { RuntimeSession } from '../../runtime/runtimeSession';
import { useTheme } from '../../theme/useTheme';
import type { WidgetOf } from '../../widgets/definitions';
import { selectPalette } from '../../widgets/drawing/palette';
import { SERIES_ROLES } from '../../widgets/trend/definition';
import type { LiveSeries } from './chartSeries';

const TICK_INTERVAL_MS = 1000;

export function useLiveSeries(
  document: ProjectDocument,
  { bindings, props }: WidgetOf<'trend'>,
  session: RuntimeSession | undefined,
): { liveSeries: LiveSeries[]; nowMs: number } {
  const { clock } = useAppServices();
  const palette = selectPalette(useTheme().colors.surface);
  const tagIndex = useMemo(() => indexTags(document.connections), [document.connections]);
  const [tick, setTick] = useState(() => ({ nowMs: clock.getWallMs() }));
  useEffect(
    () => clock.setTimer(TICK_INTERVAL_MS, () => setTick({ nowMs: clock.getWallMs() })),
    [clock, tick],
  );

  const liveSeries = SERIES_ROLES.flatMap((role, index) => {
    const entry = tagIndex.get(bindings[role] ?? '');
    const isRepeated = SERIES_ROLES.slice(0, index).some(
      (other) => bindings[other] === bindings[role],
    );
    if (!entry || isRepeated) return [];
    const { tag, connection } = entry;
    const isSimulating = session?.connections
      .get()
      .some((status) => status.connectionId === connection.id && status.isSimulating);
    return {
      tag,
      color: props[`${role}Color`] ?? palette[role],
      hasHistory: !document.project.isExample && !isSimulating,
      bufferedSamples: session?.trends.getSamples(tag.id) ?? [],
      liveValue: session?.getValue(tag.id),
    };
  });
  return { liveSeries, nowMs: tick.nowMs };
}
