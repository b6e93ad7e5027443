// Lays out widgets for chosen tags, or for all that the panel does not show yet.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { listBoundTags } from '../../../../designer/retarget';
import type { DesignerProps } from '../designer';
import { useDesignerActions } from '../useDesignerActions';

export function FromTagsTab({ designer }: DesignerProps): ReactElement {
  const { document, panel, ui } = designer;
  const { t } = useTranslation();
  const { addFromTags } = useDesignerActions(designer);

  const usedTags = new Set(listBoundTags(document, panel.widgets).map(({ tag }) => tag));
  const unusedTags = document.connections
    .flatMap(({ tags }) => tags)
    .filter((tag) => !usedTags.has(tag));
  return (
    <>
      <AppText color="secondaryText">{t('designer.fromTags.text')}</AppText>
      <Button
        icon="checklist"
        label={t('designer.fromTags.choose')}
        onPress={() => ui.sheet.set('fromTags')}
      />
      {unusedTags.length > 0 && (
        <Button
          variant="secondary"
          label={t('designer.fromTags.addUnused', { count: unusedTags.length })}
          onPress={() => addFromTags(unusedTags)}
        />
      )}
    </>
  );
}
