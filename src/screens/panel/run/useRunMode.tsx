// Run mode: the session, its live data, and what surrounds the canvas while a panel runs.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppServices } from '../../../hooks/useAppServices';
import { useCopyExample } from '../../../hooks/useCopyExample';
import { useSetting } from '../../../hooks/useSetting';
import type { Widget } from '../../../widgets/definitions';
import type { LiveWidgetData } from '../../../widgets/WidgetDataSource';
import type { PanelModeContext, PanelModeSlots } from '../panelMode';
import { ConnectionBanner } from './ConnectionBanner';
import { ControlSheets } from './ControlSheets';
import { createLiveWidgetData } from './createLiveWidgetData';
import { KeepAwake } from './KeepAwake';
import { PanelMenuButton } from './PanelMenuButton';
import { RunHeader } from './RunHeader';
import { RunNotices } from './RunNotices';
import { startControlTouch } from './startControlTouch';
import { useControlCommands } from './useControlCommands';
import { useRuntimeSession } from './useRuntimeSession';
import { WidgetStatuses } from './WidgetStatuses';

interface RunMode extends PanelModeSlots {
  liveData: LiveWidgetData | undefined;
  activateWidget: ((widget: Widget) => void) | undefined;
}

export function useRunMode(context: PanelModeContext): RunMode {
  const { isActive, document, panel, viewportController } = context;
  const { t } = useTranslation();
  const { clock, feedback } = useAppServices();
  const copyExample = useCopyExample();
  const isKeepAwakeEnabled = useSetting('isKeepAwakeEnabled');
  const session = useRuntimeSession(document, panel.id, isActive);
  const commands = useControlCommands(session, context);
  const [statuses] = useState(() => new WidgetStatuses());
  const liveData = useMemo(
    () => (session ? createLiveWidgetData(session, document, statuses, clock) : undefined),
    [clock, document, session, statuses],
  );
  const activateWidget = useMemo(() => commands?.activate.bind(commands), [commands]);

  async function openDesigner(): Promise<void> {
    if (!document.project.isExample) return context.toggleMode();
    const isConfirmed = await feedback.confirm({
      title: t('run.example.title'),
      text: t('run.example.text'),
      confirmLabel: t('run.example.copy'),
    });
    if (isConfirmed) await copyExample(document, panel.id);
  }

  return {
    liveData,
    activateWidget,
    header: (
      <RunHeader onBack={context.goBack} banner={session && <ConnectionBanner session={session} />}>
        {document.panels.length > 1 && (
          <PanelMenuButton
            panels={document.panels}
            openPanelId={panel.id}
            onSelect={context.openPanel}
          />
        )}
        <Button
          variant="topBar"
          icon="edit"
          label={t('run.design')}
          onPress={() => void openDesigner()}
        />
      </RunHeader>
    ),
    footer: session && <RunNotices session={session} isPanelEmpty={panel.widgets.length === 0} />,
    sheets: (
      <>
        {commands && <ControlSheets commands={commands} />}
        {isKeepAwakeEnabled && <KeepAwake />}
      </>
    ),
    onTouchStart(touch) {
      const { zoom } = viewportController.viewport.get();
      const { widgets } = panel;
      return commands && startControlTouch(touch, { widgets, zoom, clock, commands, statuses });
    },
  };
}
