// The built-in, read-only example projects.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CardGrid } from '../../components/CardGrid';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { ExampleCard } from './ExampleCard';

const MIN_CARD_WIDTH = 300;

export function ExamplesScreen(): ReactElement {
  const { t } = useTranslation();
  const examples = useObservable(useAppServices().examples);
  return (
    <Screen topBar={<TopBar title={t('app.tabs.Examples')} />}>
      <CardGrid
        items={examples}
        getKey={({ document }) => document.project.id}
        minCardWidth={MIN_CARD_WIDTH}
        header={<AppText color="secondaryText">{t('projects.examplesIntro')}</AppText>}
        renderCard={(example, width) => <ExampleCard {...example} width={width} />}
      />
    </Screen>
  );
}
