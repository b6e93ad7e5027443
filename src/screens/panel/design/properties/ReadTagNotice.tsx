// Tells that a control's tag refuses writes, and offers to change that where the device allows it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import type { TagEntry } from '../../../../domain/documentQueries';
import { useAppServices } from '../../../../hooks/useAppServices';
import { canMakeWritable } from '../../../../services/tags/tagRules';
import { useUpdateTag } from './useUpdateTag';

export function ReadTagNotice({
  projectId,
  entry,
}: {
  projectId: string;
  entry: TagEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const updateTag = useUpdateTag(projectId);
  const { name } = entry.tag;
  if (!canMakeWritable(entry)) {
    return <Notice tone="danger" icon="lock" text={t('designer.binding.readOnly', { name })} />;
  }

  function makeWritable(): void {
    updateTag(entry, { access: 'ReadWrite' });
    feedback.showToast(t('designer.binding.madeWritable', { name }), 'success');
  }

  return (
    <Notice
      tone="warning"
      icon="lock"
      text={t('designer.binding.readTag', { name })}
      action={{ label: t('designer.binding.makeWritable'), onPress: makeWritable }}
    />
  );
}
