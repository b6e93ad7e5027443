// Lists the endpoints that a server offers, with the strongest one selected.
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardSection } from '../../../components/CardSection';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { formatHostAndPort } from '../../../domain/params/opcUaParams';
import type { EndpointOffer } from '../../../drivers/opcua/findEndpoints';
import type { ServerAddress } from '../../../drivers/opcua/transport/UaConnection';
import { useAppServices } from '../../../hooks/useAppServices';
import { useAsyncResult } from '../../../hooks/useAsyncResult';

interface EndpointSheetProps {
  /** Must keep its identity while the sheet is open. */
  address: ServerAddress;
  onChoose(offer: EndpointOffer): void;
  onClose(): void;
}

function isUsable({ policy, authTypes }: EndpointOffer): boolean {
  return policy !== null && authTypes.length > 0;
}

export function EndpointSheet({ address, onChoose, onClose }: EndpointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { feedback, security } = useAppServices();
  const result = useAsyncResult(
    useCallback(() => security.findEndpoints(address), [security, address]),
  );
  const [tappedOffer, setTappedOffer] = useState<EndpointOffer>();
  const offers = result.status === 'loaded' ? result.value : [];
  const strongestOffer = offers.find(isUsable);
  const selectedOffer = tappedOffer ?? strongestOffer;

  function describeOffer({ mode, policy, policyName, authTypes }: EndpointOffer): string {
    const logins = authTypes.map((authType) => t(`opcUa.authTypes.${authType}`)).join(', ');
    const loginText = logins
      ? t('opcUa.endpoints.logins', { logins })
      : t('opcUa.endpoints.noLogin');
    if (mode === 'None') return loginText;
    return `${policyName}\n${policy ? loginText : t('opcUa.endpoints.unsupported')}`;
  }

  return (
    <Sheet
      title={t('opcUa.endpoints.title')}
      subtitle={offers[0]?.serverName || formatHostAndPort(address)}
      onClose={onClose}
      footer={
        <Button
          label={t('opcUa.endpoints.use')}
          isDisabled={!selectedOffer}
          onPress={() => selectedOffer && onChoose(selectedOffer)}
        />
      }
    >
      {result.status === 'loading' && <Skeleton blockCount={3} />}
      {result.status === 'failed' && (
        <Notice
          tone="danger"
          text={feedback.describeError(result.error)}
          action={{ label: t('actions.retry'), onPress: result.reload }}
        />
      )}
      {result.status === 'loaded' && !strongestOffer && (
        <Notice tone="warning" text={t('opcUa.endpoints.noneFound')} />
      )}
      {offers.length > 0 && (
        <CardSection>
          {offers.map((offer) => (
            <ListRow
              key={`${offer.mode} ${offer.policyName}`}
              title={t(`opcUa.modes.${offer.mode}`)}
              subtitle={describeOffer(offer)}
              selection={{ kind: 'radio', isSelected: offer === selectedOffer }}
              isDisabled={!isUsable(offer)}
              subtitleLineCount={4}
              badge={
                offer.mode === 'None' ? (
                  <Badge tone="warning" label={t('opcUa.endpoints.unsecured')} />
                ) : (
                  offer === strongestOffer && (
                    <Badge tone="success" label={t('opcUa.endpoints.strongest')} />
                  )
                )
              }
              onPress={() => setTappedOffer(offer)}
            />
          ))}
        </CardSection>
      )}
    </Sheet>
  );
}
