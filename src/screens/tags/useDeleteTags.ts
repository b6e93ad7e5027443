// Deletes tags after saying what that affects.
import { useTranslation } from 'react-i18next';
import { deleteTags } from '../../domain/documentEdits';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { describeTagUsage } from './describeTagUsage';

/** The returned function says whether the tags were deleted. */
export function useDeleteTags(
  document: ProjectDocument,
): (tagIds: ReadonlySet<string>) => Promise<boolean> {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const editProject = useEditProject(document.project.id);
  return async (tagIds) => {
    const isConfirmed = await feedback.confirm({
      title: t('tags.deleteTitle', { count: tagIds.size }),
      text: describeTagUsage(document, tagIds, t),
      confirmLabel: t('actions.delete'),
      isDanger: true,
    });
    return isConfirmed && editProject((current) => deleteTags(current, tagIds));
  };
}
