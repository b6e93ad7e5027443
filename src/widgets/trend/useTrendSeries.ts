// The samples that a trend draws. It renders again with the time, not with every poll.
import { useEffect, useReducer } from 'react';
import type { BindingRole } from '../../domain/widgetBase';
import type { TrendSample } from '../../runtime/tagValue';
import type { WidgetOf } from '../definitions';
import type { Palette } from '../drawing/palette';
import { createSampleTrend } from '../reading/sampleValues';
import type { WidgetDataSource } from '../WidgetDataSource';
import { SERIES_ROLES } from './definition';
import { selectWindowSamples, type Interval } from './trendGeometry';

const SAMPLE_END_MS = new Date(2026, 0, 1, 14, 30).getTime();

export interface TrendSeries {
  role: BindingRole;
  name: string;
  color: string;
  isBad: boolean;
  samples: readonly TrendSample[];
}

export function useTrendSeries(
  { props, bindings }: WidgetOf<'trend'>,
  source: WidgetDataSource,
  palette: Palette,
): { series: TrendSeries[]; timeRange: Interval } {
  const { live } = source;
  const [, advanceTime] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => live?.subscribeToTime(advanceTime), [live]);

  const endMs = live?.getWallMs() ?? SAMPLE_END_MS;
  const timeRange = [endMs - props.windowSeconds * 1000, endMs] as const;
  const boundRoles = SERIES_ROLES.filter((role) => bindings[role] !== undefined);
  const roles = boundRoles.length === 0 && !live ? SERIES_ROLES.slice(0, 1) : boundRoles;

  const series = roles.map((role, index) => {
    const tagId = bindings[role];
    const identity = {
      role,
      name: (tagId && source.getTag(tagId)?.name) || '',
      color: props[`${role}Color`] ?? palette[role],
    };
    if (tagId === null) return { ...identity, isBad: true, samples: [] };
    if (!live || !tagId) {
      return { ...identity, isBad: false, samples: createSampleTrend(index, timeRange, props) };
    }
    return {
      ...identity,
      isBad: live.getValue(tagId).quality === 'Bad',
      samples: selectWindowSamples(live.getTrendSamples(tagId), timeRange),
    };
  });
  return { series, timeRange };
}
