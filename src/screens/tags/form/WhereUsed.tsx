// The widgets, alarms and tags that refer to a tag.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/CardSection';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { collectReferences, type TagReference } from '../../../domain/references';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import type { ScreenProps } from '../../../navigation/routes';
import { getWidgetDefinition } from '../../../widgets/definitions';
import { getWidgetCaption } from '../../../widgets/widgetOperations';

interface WhereUsedProps {
  document: ProjectDocument;
  connectionId: string;
  tagId: string;
}

export const WhereUsed = memo(function WhereUsed({
  document,
  connectionId,
  tagId,
}: WhereUsedProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const navigation = useNavigation<ScreenProps<'TagForm'>['navigation']>();
  const projectId = document.project.id;
  const references = collectReferences(document).tagReferences.filter(
    (reference) => reference.tagId === tagId,
  );

  function renderReference(reference: TagReference, index: number): ReactElement {
    if (reference.kind === 'alarm') {
      const { id: alarmId, message } = reference.alarm;
      return (
        <ListRow
          key={index}
          icon="notifications"
          hasChevron
          title={message}
          subtitle={t('tags.usage.alarm')}
          onPress={() => navigation.push('AlarmForm', { projectId, alarmId })}
        />
      );
    }
    if (reference.kind === 'scaleFactor') {
      const { id, name } = reference.tag;
      return (
        <ListRow
          key={index}
          icon="sell"
          hasChevron
          title={name}
          subtitle={t('tags.usage.scaleFactor')}
          onPress={() => navigation.push('TagForm', { projectId, connectionId, tagId: id })}
        />
      );
    }
    const { panel, widget } = reference;
    const { icon, nameKey } = getWidgetDefinition(widget.type);
    return (
      <ListRow
        key={index}
        hasChevron
        icon={icon as IconName}
        title={getWidgetCaption(widget) || formatMessage({ key: nameKey })}
        subtitle={panel.name}
        onPress={() =>
          navigation.push('Panel', {
            projectId,
            panelId: panel.id,
            mode: 'design',
            widgetId: widget.id,
          })
        }
      />
    );
  }

  return (
    <CardSection title={t('tags.usage.title')}>
      {references.length === 0 && <ListRow title={t('tags.usage.none')} />}
      {references.map(renderReference)}
    </CardSection>
  );
});
