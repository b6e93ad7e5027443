// Says why a run is not being recorded, and what would record it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useObservable } from '../../hooks/useObservable';
import { useTier, useTierGuard } from '../../hooks/useTierGuard';
import type { SessionRecorder } from '../../services/trend-history/SessionRecorder';

interface RecordingNoticeProps {
  recorder: SessionRecorder;
  isExample: boolean;
  isSimulating: boolean;
  hasStoredSamples: boolean;
  /** Under the operator lock, nothing may lead out of Runtime. */
  isLocked: boolean;
}

export function RecordingNotice(props: RecordingNoticeProps): ReactElement | null {
  const { recorder, isExample, isSimulating, hasStoredSamples, isLocked } = props;
  const { t } = useTranslation();
  const tier = useTier();
  const guardTier = useTierGuard();
  const hasFault = useObservable(recorder.hasFault);

  if (isExample) return <Notice icon="info" text={t('trends.notices.example')} />;
  if (isSimulating)
    return <Notice tone="warning" icon="science" text={t('trends.notices.simulating')} />;
  if (tier === 'Free') {
    const action = {
      label: t('trends.notices.getPro'),
      onPress: () => void guardTier({ kind: 'useTrendHistory' }),
    };
    return (
      <Notice
        icon="workspace-premium"
        text={t(hasStoredSamples ? 'trends.notices.lapsed' : 'trends.notices.free')}
        action={isLocked ? undefined : action}
      />
    );
  }
  if (!hasFault) return null;
  const action = { label: t('trends.resume'), onPress: () => recorder.resume() };
  return <Notice tone="danger" icon="warning" text={t('trends.fault')} action={action} />;
}
