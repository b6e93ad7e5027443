// Connects the controls of a running panel to haptics, toasts and navigation, and reports how each
// write ended.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { indexTags } from '../../../domain/documentQueries';
import type { Message } from '../../../domain/message';
import { useAppServices } from '../../../hooks/useAppServices';
import { formatMessage } from '../../../locales/formatMessage';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import type { PanelModeContext } from '../panelMode';
import { ControlCommands } from './ControlCommands';

export function useControlCommands(
  session: RuntimeSession | null,
  { document: { connections }, panel, openPanel }: PanelModeContext,
): ControlCommands | null {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { clock, feedback, haptics, isActive } = useAppServices();

  const formatText = useMemo(
    () => (message: Message, subject?: string) => {
      const text = formatMessage(i18n, message);
      return subject ? i18n.t('run.subjectMessage', { subject, text }) : text;
    },
    [i18n],
  );
  const commands = useMemo(
    () =>
      session &&
      new ControlCommands(session, clock, indexTags(connections), {
        haptics,
        openPanel,
        openTrend: (widgetId) =>
          navigation.navigate('Trend', { projectId: session.projectId, widgetId }),
        showMessage: (message, subject) =>
          feedback.showToast(formatText(message, subject), 'warning'),
      }),
    [clock, connections, feedback, formatText, haptics, navigation, openPanel, session],
  );

  useEffect(
    () =>
      session?.subscribeToEvents((event) => {
        if (event.kind === 'lateWrite') {
          feedback.showToast(formatText(event.message), 'danger');
        } else if (event.kind === 'write' && event.outcome.result !== 'Confirmed') {
          // A release repeats until it is confirmed, and has its own lasting notice.
          if (event.action === 'release') return;
          feedback.showToast(formatText(event.outcome.reason, event.tagName), 'danger');
        } else return;
        haptics.play('error');
      }),
    [feedback, formatText, haptics, session],
  );
  useEffect(
    () =>
      isActive.subscribe(() => {
        if (!isActive.get()) commands?.cancelConfirmation();
      }),
    [commands, isActive],
  );
  useEffect(() => () => commands?.closeSheets(), [commands, panel.id]);

  return commands;
}
