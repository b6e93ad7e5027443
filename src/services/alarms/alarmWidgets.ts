// Which widgets an alarm affects.
import type { Panel } from '../../domain/panel';
import type { Widget } from '../../widgets/definitions';

/** Not the enable tag or a trend's series: such a widget is about something else. */
export function listMarkedTagIds({ bindings }: Widget): string[] {
  return [bindings.value, bindings.write, bindings.fault].flatMap((tagId) => tagId ?? []);
}

/** The largest widget on the open panel, or else on the first panel that has one. */
export function findAlarmWidget(
  panels: readonly Panel[],
  openPanel: Panel,
  tagId: string,
): { panel: Panel; widget: Widget } | null {
  for (const panel of [openPanel, ...panels]) {
    const [widget] = panel.widgets
      .filter((candidate) => listMarkedTagIds(candidate).includes(tagId))
      .sort((left, right) => right.w * right.h - left.w * left.h);
    if (widget) return { panel, widget };
  }
  return null;
}
