// The route of a panel. Its mode and panel are route parameters, so a change of either keeps the
// screen, and with it the canvas and the running session.
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { findPanel, findStartPanel } from '../../domain/documentQueries';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import { useIsLocked } from '../lock/useIsLocked';
import { useLockGuard } from '../lock/useLockGuard';
import { PanelWorkspace } from './PanelWorkspace';

export function PanelScreen({ route, navigation }: ScreenProps<'Panel'>): ReactElement {
  const { projectId, panelId, mode } = route.params;
  const { t } = useTranslation();
  const document = useProjectDocument(projectId);
  const panel = document && (panelId ? findPanel(document, panelId) : findStartPanel(document));
  const openPanel = useCallback(
    (targetPanelId: string) => navigation.setParams({ panelId: targetPanelId }),
    [navigation],
  );
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  const isLocked = useIsLocked();
  useLockGuard();

  if (!document || !panel) {
    return (
      <Screen topBar={<TopBar title={document?.project.name ?? t('app.name')} onBack={goBack} />}>
        <EmptyState
          illustration="panel"
          badgeIcon="priority-high"
          title={t('run.missingPanel.title')}
          text={t('run.missingPanel.text')}
        >
          <Button label={t('actions.back')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const isEditing = mode === 'design' && !document.project.isExample && !isLocked;
  return (
    <PanelWorkspace
      key={projectId}
      document={document}
      panel={panel}
      isEditing={isEditing}
      toggleMode={() => navigation.setParams({ mode: isEditing ? 'run' : 'design' })}
      openPanel={openPanel}
      goBack={goBack}
    />
  );
}
