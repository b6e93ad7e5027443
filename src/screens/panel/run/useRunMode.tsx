// Run mode: the session, its live data, and what surrounds the canvas while a panel runs.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useAppServices } from '../../../hooks/useAppServices';
import { useCopyExample } from '../../../hooks/useCopyExample';
import { useSetting } from '../../../hooks/useSetting';
import type { LiveWidgetData } from '../../../widgets/WidgetDataSource';
import { SimulationBanner } from '../../simulation/SimulationBanner';
import type { PanelModeContext, PanelModeSlots } from '../panelMode';
import { ConnectionBanner } from './ConnectionBanner';
import { ControlSheets } from './ControlSheets';
import { createLiveWidgetData } from './createLiveWidgetData';
import { DesignButton } from './DesignButton';
import { KeepAwake } from './KeepAwake';
import { RunHeader } from './RunHeader';
import { RunNotices } from './RunNotices';
import { startControlTouch } from './startControlTouch';
import { useControlCommands } from './useControlCommands';
import { useFitAroundBanners } from './useFitAroundBanners';
import { useRunAlarms } from './useRunAlarms';
import { useRunMenu } from './useRunMenu';
import { useRuntimeSession } from './useRuntimeSession';
import { useWriteBlock } from './useWriteBlock';
import { WidgetStatuses } from './WidgetStatuses';

interface RunMode extends PanelModeSlots {
  liveData: LiveWidgetData | undefined;
}

export function useRunMode(context: PanelModeContext): RunMode {
  const { isActive, document, panel, viewportController } = context;
  const { t } = useTranslation();
  const { clock, feedback, operatorLock } = useAppServices();
  const copyExample = useCopyExample();
  const isKeepAwakeEnabled = useSetting('isKeepAwakeEnabled');
  const { session, getCurrentSession } = useRuntimeSession(document, panel.id, isActive);
  const commands = useControlCommands(session, context);
  useWriteBlock(session, document);
  useFitAroundBanners(context, commands);
  // A sheet that opens a panel closes, which leaves a control under the finger.
  const openPanel = (panelId: string): void => {
    commands?.startDoubleTapGuard();
    context.openPanel(panelId);
  };
  const menu = useRunMenu({ ...context, openPanel });
  const alarms = useRunAlarms(session, { ...context, openPanel });
  const [statuses] = useState(() => new WidgetStatuses());
  const liveData = useMemo(
    () =>
      commands
        ? createLiveWidgetData({ clock, commands, document, statuses, getCurrentSession })
        : undefined,
    [clock, commands, document, getCurrentSession, statuses],
  );

  async function openDesigner(): Promise<void> {
    if (!(await operatorLock.authorize('unlock'))) return;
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
    header: (
      <>
        <RunHeader
          onBack={context.goBack}
          banner={session && <ConnectionBanner session={session} />}
        >
          <IconButton isOnTopBar icon="menu" label={t('lock.menu.title')} onPress={menu.openMenu} />
          {alarms.bell}
          <DesignButton onPress={() => void openDesigner()} />
        </RunHeader>
        {session && (
          <SimulationBanner connections={session.connections} onPress={menu.openSimulation} />
        )}
      </>
    ),
    canvasOverlay: alarms.highlight,
    footer: session && <RunNotices session={session} isPanelEmpty={panel.widgets.length === 0} />,
    sheets: (
      <>
        {commands && <ControlSheets commands={commands} />}
        {menu.sheet}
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
