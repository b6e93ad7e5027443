// Copies an example to the user's projects and opens the copy.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ProjectDocument } from '../domain/projectDocument';
import { useAppServices } from './useAppServices';
import { useProjectActions } from './useProjectActions';

/** With panelId, the copy of that panel opens in the Designer. */
export function useCopyExample(): (example: ProjectDocument, panelId?: string) => Promise<void> {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const { copyProject } = useProjectActions();
  const navigation = useNavigation();

  return async (example, panelId) => {
    const copy = await copyProject(example, example.project.name);
    if (!copy) return;
    const projectId = copy.document.project.id;
    const panelParams = panelId && { projectId, panelId: copy.newIds.get(panelId), mode: 'design' };
    const routes = [
      { name: 'Tabs' as const },
      { name: 'Project' as const, params: { projectId } },
      ...(panelParams ? [{ name: 'Panel' as const, params: panelParams }] : []),
    ];
    navigation.reset({ index: routes.length - 1, routes });
    feedback.showToast(t('projects.copied'), 'success');
  };
}
