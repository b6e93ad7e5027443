// Why Pro is needed, what it adds, and buying or restoring it.
import { format } from 'date-fns/format';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import type { Tone } from '../../components/tone';
import { TopBar } from '../../components/TopBar';
import { FREE_PANEL_COUNT, FREE_PROJECT_COUNT } from '../../domain/tierLimits';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocale } from '../../hooks/useLocale';
import { useObservable } from '../../hooks/useObservable';
import { useTier } from '../../hooks/useTierGuard';
import type { UpgradePrompt } from '../../services/billing/EntitlementService';
import { TierComparison } from './TierComparison';

type StoreResult = 'purchased' | 'pending' | 'cancelled' | 'nothingToRestore';

const FREE_COUNTS = { projectCount: FREE_PROJECT_COUNT, panelCount: FREE_PANEL_COUNT };

export function UpgradeScreen({ limit, close }: UpgradePrompt): ReactElement {
  const { t } = useTranslation();
  const { entitlements, feedback } = useAppServices();
  const { dateLocale } = useLocale();
  const isPro = useTier() === 'Pro';
  const expiresAt = useObservable(entitlements.entitlement)?.expiresAt;
  const products = useAsyncResult(useCallback(() => entitlements.getProducts(), [entitlements]));
  const [selectedId, setSelectedId] = useState<string>();
  const [busyAction, setBusyAction] = useState<'buy' | 'restore' | null>(null);
  const [outcome, setOutcome] = useState<{ text: string; tone: Tone } | null>(null);
  useBackButton(close);

  const productList = products.status === 'loaded' ? products.value : [];
  const product = productList.find(({ id }) => id === selectedId) ?? productList[0];
  const date = expiresAt && format(expiresAt, 'PPP', { locale: dateLocale });

  async function callStore(
    action: 'buy' | 'restore',
    call: () => Promise<StoreResult>,
  ): Promise<void> {
    setBusyAction(action);
    setOutcome(null);
    try {
      const result = await call();
      const text = t(`billing.results.${result}`);
      if (result === 'purchased') {
        feedback.showToast(text, 'success');
        close();
      } else {
        setOutcome({ text, tone: result === 'pending' ? 'warning' : 'neutral' });
      }
    } catch (error) {
      setOutcome({ text: feedback.describeError(error), tone: 'danger' });
    }
    setBusyAction(null);
  }

  const restore = async (): Promise<StoreResult> =>
    (await entitlements.restore()) === 'Pro' ? 'purchased' : 'nothingToRestore';

  const purchaseActions = (
    <>
      {outcome && <Notice {...outcome} />}
      {product && (
        <Button
          label={t(`billing.buy.${product.period}`, { price: product.price })}
          isBusy={busyAction === 'buy'}
          isDisabled={busyAction === 'restore'}
          onPress={() => callStore('buy', () => entitlements.purchase(product.id))}
        />
      )}
      <Button
        variant="plain"
        label={t('billing.restore')}
        isBusy={busyAction === 'restore'}
        isDisabled={busyAction === 'buy'}
        onPress={() => callStore('restore', restore)}
      />
    </>
  );

  return (
    <Screen
      topBar={
        <TopBar
          title={t('billing.title')}
          subtitle={t('billing.headline')}
          backIcon="close"
          onBack={close}
        />
      }
    >
      <ScrollBody
        footer={isPro ? <Button label={t('actions.done')} onPress={close} /> : purchaseActions}
      >
        {isPro && (
          <Notice
            tone="success"
            icon="verified"
            title={t('billing.active')}
            text={date ? t('billing.activeUntil', { date }) : t('billing.activeForever')}
          />
        )}
        {!isPro && limit && <Notice icon="lock" text={t(`billing.limits.${limit}`, FREE_COUNTS)} />}
        {!isPro && date && (
          <Notice tone="warning" icon="history" text={t('billing.expired', { date })} />
        )}
        <TierComparison />
        {!isPro && products.status === 'loading' && <Skeleton blockCount={2} blockHeight={48} />}
        {!isPro && products.status === 'failed' && (
          <Notice
            tone="warning"
            icon="cloud-off"
            text={feedback.describeError(products.error)}
            action={{ label: t('actions.retry'), onPress: products.reload }}
          />
        )}
        {!isPro && product && (
          <CardSection footnote={t('billing.terms')}>
            {productList.map(({ id, period, price }) => (
              <ListRow
                key={id}
                title={t(`billing.periods.${period}`)}
                trailing={<AppText variant="value">{price}</AppText>}
                selection={{ kind: 'radio', isSelected: id === product.id }}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </CardSection>
        )}
      </ScrollBody>
    </Screen>
  );
}
