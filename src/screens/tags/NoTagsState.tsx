// The empty state of a connection without tags.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Connection } from '../../domain/connection';
import { useAddTagActions } from './useAddTagActions';

interface NoTagsStateProps {
  projectId: string;
  connection: Connection;
}

export function NoTagsState({ projectId, connection }: NoTagsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    ...useAddTagActions(projectId, connection),
    {
      title: t('tagImport.fromFile'),
      onPress: () => navigation.navigate('ImportTags', { projectId, connectionId: connection.id }),
    },
  ];
  const hasTags = connection.tags.length > 0;
  return (
    <EmptyState
      title={t(hasTags ? 'tags.picker.noFit.title' : 'tags.empty.title')}
      text={t(hasTags ? 'tags.picker.noFit.text' : 'tags.empty.text', { name: connection.name })}
    >
      {actions.map(({ title, onPress }, index) => (
        <Button
          key={title}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={title}
          onPress={onPress}
        />
      ))}
    </EmptyState>
  );
}
