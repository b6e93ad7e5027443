// Asks about a momentary button whose release was still unconfirmed when its run ended. The app
// never sends that release by itself: by now, another machine may have the same address.
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import type { Message } from '../../../domain/message';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useLocale } from '../../../hooks/useLocale';
import { useObservable } from '../../../hooks/useObservable';
import type { PendingRelease } from '../../../runtime/runtimeSession';

export function OrphanedReleaseSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { runtime, feedback } = useAppServices();
  const { dateLocale } = useLocale();
  const formatMessage = useFormatMessage();
  const [release] = useObservable(runtime.orphanedReleases);
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<{ releaseId: string; reason: Message } | null>(null);
  if (!release) return null;

  async function sendRelease({ id, tagName }: PendingRelease): Promise<void> {
    setIsSending(true);
    setFailure(null);
    const outcome = await runtime.sendOrphanedRelease(id).finally(() => setIsSending(false));
    if (outcome.result !== 'Confirmed') setFailure({ releaseId: id, reason: outcome.reason });
    else feedback.showToast(t('run.release.released', { name: tagName }), 'success');
  }

  const { address, connectionName: connection, endpoint, projectName: project } = release;
  const time = format(release.pressedAtMs, 'PPp', { locale: dateLocale });
  return (
    <Sheet
      title={t('run.release.orphanTitle')}
      icon="warning-amber"
      iconTone="danger"
      // Only a choice closes it: a stray tap on the backdrop must not drop the warning.
      onClose={() => undefined}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('run.release.dismiss')}
            isDisabled={isSending}
            onPress={() =>
              void runtime.dismissOrphanedRelease(release.id).catch(feedback.showError)
            }
          />
          <Button
            label={t('run.release.release')}
            isBusy={isSending}
            onPress={() => void sendRelease(release).catch(feedback.showError)}
          />
        </ButtonRow>
      }
    >
      {failure?.releaseId === release.id && (
        <Notice tone="danger" icon="error" text={formatMessage(failure.reason)} />
      )}
      <Card>
        <ListRow
          icon="smart-button"
          title={release.tagName}
          subtitleLineCount={6}
          subtitle={[
            t('run.release.target', { address, connection, endpoint }),
            t('run.release.pressed', { time, project }),
          ].join('\n')}
        />
      </Card>
      <AppText color="secondaryText">{t('run.release.orphanText')}</AppText>
    </Sheet>
  );
}
