// Lists the widgets that would not work in Runtime. A row selects its widget.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardSection } from '../../../components/CardSection';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { checkProject, type Problem } from '../../../designer/projectCheck';
import { indexTags } from '../../../domain/documentQueries';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { getWidgetDefinition } from '../../../widgets/definitions';
import { getWidgetCaption } from '../../../widgets/widgetOperations';
import type { DesignerProps } from './designer';

/** More rows than this make the sheet a tall, virtualized list. */
const MAX_SHORT_LIST_LENGTH = 8;

export function ProjectCheckSheet({
  designer,
  onClose,
}: DesignerProps & { onClose(): void }): ReactElement {
  const { document, ui } = designer;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const problems = checkProject(document);
  const tags = indexTags(document.connections);
  const isList = problems.length > MAX_SHORT_LIST_LENGTH;

  function renderProblem({ kind, panel, widget }: Problem): ReactElement {
    const { icon, nameKey } = getWidgetDefinition(widget.type);
    const caption = getWidgetCaption(widget, tags.get(widget.bindings.value ?? '')?.tag.name);
    return (
      <ListRow
        key={isList ? undefined : widget.id}
        icon={icon as IconName}
        title={caption || formatMessage({ key: nameKey })}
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
      isList={isList}
      title={t('designer.check.title')}
      subtitle={t('designer.check.count', { count: problems.length })}
      icon="fact-check"
      iconTone="warning"
      onClose={onClose}
    >
      {isList ? (
        <FlashList
          data={problems}
          keyExtractor={({ widget }) => widget.id}
          renderItem={({ item }) => renderProblem(item)}
        />
      ) : (
        <CardSection>{problems.map(renderProblem)}</CardSection>
      )}
    </Sheet>
  );
}
