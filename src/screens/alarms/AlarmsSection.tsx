// The alarm definitions of a project, and the way to its event log.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { FloatingButton } from '../../components/FloatingButton';
import { NoMatchState } from '../../components/NoMatchState';
import { Screen } from '../../components/Screen';
import { indexTags } from '../../domain/documentQueries';
import { filterByQuery } from '../../domain/filterByQuery';
import { ProjectTopBar, type SectionProps } from '../project/ProjectTopBar';
import { AlarmDefinitionRow } from './AlarmDefinitionRow';

export function AlarmsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const tagIndex = useMemo(() => indexTags(document.connections), [document.connections]);
  const projectId = document.project.id;
  const alarms = filterByQuery(document.alarms, query, ({ message, tagId }) => [
    message,
    tagIndex.get(tagId)?.tag.name ?? '',
  ]);
  const openForm = (alarmId?: string): void =>
    navigation.navigate('AlarmForm', { projectId, alarmId });

  const topBar = (
    <ProjectTopBar
      document={document}
      subtitle={t('alarms.count', { count: document.alarms.length })}
      actions={
        <Button
          variant="topBar"
          icon="history"
          label={t('alarms.log.title')}
          onPress={() => navigation.navigate('EventLog', { projectId })}
        />
      }
    />
  );

  return (
    <Screen topBar={topBar}>
      {document.alarms.length === 0 ? (
        <EmptyState
          badgeIcon="notifications"
          title={t('alarms.empty.title')}
          text={t('alarms.empty.text')}
        >
          <Button icon="add" label={t('alarms.add')} onPress={() => openForm()} />
        </EmptyState>
      ) : (
        <>
          <CardList
            items={alarms}
            getKey={({ id }) => id}
            renderRow={(alarm) => (
              <AlarmDefinitionRow
                alarm={alarm}
                tag={tagIndex.get(alarm.tagId)?.tag}
                onPress={() => openForm(alarm.id)}
              />
            )}
            header={<SearchField label={t('alarms.search')} value={query} onChange={setQuery} />}
            empty={<NoMatchState query={query} />}
          />
          <FloatingButton label={t('alarms.add')} onPress={() => openForm()} />
        </>
      )}
    </Screen>
  );
}
