// Leaves run mode. On a narrow screen it drops its label, which the connection banner needs more.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsLocked } from '../../lock/useIsLocked';

const MIN_LABELLED_WIDTH = 385;

export function DesignButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const icon = useIsLocked() ? 'lock' : 'edit';
  return width / fontScale < MIN_LABELLED_WIDTH ? (
    <IconButton isOnTopBar icon={icon} label={t('run.design')} onPress={onPress} />
  ) : (
    <Button variant="topBar" icon={icon} label={t('run.design')} onPress={onPress} />
  );
}
