// The rows of the Runtime menu that the operator lock protects.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../components/CardSection';
import { SwitchField } from '../../components/fields/SwitchField';
import { ListRow } from '../../components/ListRow';
import { useAppServices } from '../../hooks/useAppServices';
import { useSetting } from '../../hooks/useSetting';
import { useIsLocked } from './useIsLocked';
import { useIsViewOnly } from './useIsViewOnly';

interface OperatorOptionsProps {
  projectId: string;
  /** Absent if the project has no connection that can be simulated. */
  onOpenSimulation?(): void;
  onLock(): void;
}

export function OperatorOptions(props: OperatorOptionsProps): ReactElement {
  const { projectId, onOpenSimulation, onLock } = props;
  const { t } = useTranslation();
  const { feedback, operatorLock, settings, viewOnly } = useAppServices();
  const isLocked = useIsLocked();
  const isViewOnly = useIsViewOnly(projectId);
  const isSoundEnabled = useSetting('isAlarmSoundEnabled');
  const isVibrationEnabled = useSetting('isAlarmVibrationEnabled');

  function changeOption(applyChange: () => void | Promise<void>): void {
    operatorLock
      .authorize('changeOption')
      .then((isAuthorized) => (isAuthorized ? applyChange() : undefined))
      .catch(feedback.showError);
  }

  async function unlock(): Promise<void> {
    if (await operatorLock.authorize('unlock')) feedback.showToast(t('lock.unlocked'));
  }

  return (
    <CardSection title={t('lock.menu.options')}>
      <SwitchField
        isInCard
        icon="visibility"
        label={t('lock.menu.viewOnly')}
        help={t('lock.menu.viewOnlyHelp')}
        value={isViewOnly}
        onChange={(value) => changeOption(() => viewOnly.setViewOnly(projectId, value))}
      />
      <SwitchField
        isInCard
        icon="volume-up"
        label={t('lock.menu.sound')}
        value={isSoundEnabled}
        onChange={(value) => changeOption(() => settings.update({ isAlarmSoundEnabled: value }))}
      />
      <SwitchField
        isInCard
        icon="vibration"
        label={t('lock.menu.vibration')}
        value={isVibrationEnabled}
        onChange={(value) =>
          changeOption(() => settings.update({ isAlarmVibrationEnabled: value }))
        }
      />
      {onOpenSimulation && (
        <ListRow
          hasChevron
          icon="science"
          title={t('simulation.title')}
          subtitle={t('simulation.menuHelp')}
          onPress={onOpenSimulation}
        />
      )}
      <ListRow
        hasChevron
        icon={isLocked ? 'lock-open' : 'lock'}
        title={t(isLocked ? 'lock.menu.unlock' : 'lock.menu.lock')}
        subtitle={t(isLocked ? 'lock.menu.unlockHelp' : 'lock.menu.lockHelp')}
        onPress={isLocked ? () => void unlock() : onLock}
      />
    </CardSection>
  );
}
