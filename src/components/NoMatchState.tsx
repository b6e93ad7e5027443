// The empty state of a search.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatchState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      badgeIcon="search"
      title={t('projects.noMatch.title')}
      text={t('projects.noMatch.text', { query })}
    />
  );
}
