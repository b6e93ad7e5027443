// Tells the user of a running project that the server has a newer revision.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { STATUS_APPEARANCE } from './statusAppearance';

export function UpdateNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...STATUS_APPEARANCE.UpdateAvailable}
      title={t('sync.statuses.UpdateAvailable.label')}
      text={t('sync.updateWhileRunning')}
    />
  );
}
