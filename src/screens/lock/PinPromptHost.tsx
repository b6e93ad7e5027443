// Shows the question that operatorLock.authorize() asks. It is mounted once, above every screen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { PinCheck } from './PinCheck';

export function PinPromptHost(): ReactElement | null {
  const { t } = useTranslation();
  const request = useObservable(useAppServices().operatorLock.request);
  if (!request) return null;
  const { purpose, projectId, answer } = request;
  return (
    <Sheet
      icon="lock"
      title={t('lock.prompt.title')}
      subtitle={t(`lock.prompt.${purpose}`)}
      onClose={() => answer(false)}
    >
      <PinCheck
        projectId={projectId}
        submitLabel={t(`lock.prompt.${purpose === 'unlock' ? 'unlock' : 'continue'}Action`)}
        onAccepted={() => answer(true)}
      />
    </Sheet>
  );
}
