// The bell of a run, and the highlight that "Go to the widget" puts on the canvas.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import { findAlarmWidget } from '../../../services/alarms/alarmWidgets';
import { AlarmBell } from '../../alarms/AlarmBell';
import { WidgetHighlight } from '../../alarms/WidgetHighlight';
import type { PanelModeContext } from '../panelMode';

export function useRunAlarms(
  session: RuntimeSession | null,
  { document, panel, openPanel, viewportController }: PanelModeContext,
): { bell: ReactNode; highlight: ReactNode } {
  const navigation = useNavigation();
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const endHighlight = useCallback(() => setHighlightedId(null), []);
  const highlightedWidget = panel.widgets.find(({ id }) => id === highlightedId);
  const projectId = document.project.id;

  function findWidgetAction(tagId: string): (() => void) | null {
    const target = findAlarmWidget(document.panels, panel, tagId);
    if (!target) return null;
    return () => {
      openPanel(target.panel.id);
      setHighlightedId(target.widget.id);
    };
  }

  return {
    bell: session && (
      <AlarmBell
        projectId={projectId}
        alarms={session.alarms}
        hasDefinitions={document.alarms.length > 0}
        findWidgetAction={findWidgetAction}
        onOpenLog={() => navigation.navigate('EventLog', { projectId })}
      />
    ),
    highlight: highlightedWidget && (
      <WidgetHighlight
        rect={highlightedWidget}
        controller={viewportController}
        onEnd={endHighlight}
      />
    ),
  };
}
