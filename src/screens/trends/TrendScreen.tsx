// The route of the full-screen chart. It opens above a running panel, and leads only back to it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import { SERIES_ROLES } from '../../widgets/trend/definition';
import { TrendChart } from './TrendChart';

export function TrendScreen({ route, navigation }: ScreenProps<'Trend'>): ReactElement {
  const { projectId, widgetId } = route.params;
  const { t } = useTranslation();
  const document = useProjectDocument(projectId);
  const widget = document?.panels
    .flatMap(({ widgets }) => widgets)
    .find(({ id }) => id === widgetId);
  const goBack = (): void => navigation.goBack();

  if (document && widget?.type === 'trend' && SERIES_ROLES.some((role) => widget.bindings[role])) {
    return <TrendChart document={document} widget={widget} onBack={goBack} />;
  }
  return (
    <Screen topBar={<TopBar title={t('trends.title')} onBack={goBack} />}>
      <EmptyState
        illustration="panel"
        badgeIcon="show-chart"
        title={t('trends.missing.title')}
        text={t('trends.missing.text')}
      >
        <Button label={t('actions.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
