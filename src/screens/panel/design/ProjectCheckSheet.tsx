// Lists the widgets that would not work in Runtime. A row selects its widget.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { checkProject, type Problem } from '../../../designer/projectCheck';
import { indexTags } from '../../../domain/documentQueries';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { getWidgetDefinition } from '../../../widgets/definitions';
import { getWidgetCaption } from '../../../widgets/widgetOperations';
import type { DesignerProps } from './designer';

export function ProjectCheckSheet({
  designer,
  onClose,
}: DesignerProps & { onClose(): void }): ReactElement {
  const { document, ui } = designer;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const problems = checkProject(document);
  const tags = indexTags(document.connections);

  function renderProblem({ kind, panel, widget }: Problem): ReactElement {
    const { icon, nameKey } = getWidgetDefinition(widget.type);
    const typeName = formatMessage({ key: nameKey });
    const caption = getWidgetCaption(widget, tags.get(widget.bindings.value ?? '')?.tag.name);
    return (
      <ListRow
        icon={icon as IconName}
        title={caption || typeName}
        subtitle={`${t(`designer.check.problems.${kind}`)} · ${panel.name}`}
        hasChevron
        onPress={() => {
          onClose();
          ui.isMultiSelecting.set(false);
          designer.showPanel(panel.id, [widget.id]);
          ui.showProperties('data');
        }}
      />
    );
  }

  if (problems.length === 0) {
    return (
      <Sheet
        title={t('designer.check.passedTitle')}
        icon="check-circle"
        iconTone="success"
        onClose={onClose}
      >
        <AppText color="secondaryText">{t('designer.check.passedText')}</AppText>
        <Button label={t('actions.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isList
      title={t('designer.check.title')}
      subtitle={t('designer.check.count', { count: problems.length })}
      icon="fact-check"
      iconTone="warning"
      onClose={onClose}
    >
      <FlashList
        data={problems}
        keyExtractor={({ widget }) => widget.id}
        renderItem={({ item }) => renderProblem(item)}
      />
    </Sheet>
  );
}
