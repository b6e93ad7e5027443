// Turns the simulation of one connection on or off.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/fields/SwitchField';
import type { Connection } from '../../domain/connection';
import { useAppServices } from '../../hooks/useAppServices';
import { useIsSimulating } from './useIsSimulating';

interface SimulateSwitchProps {
  projectId: string;
  connection: Connection;
  /** A running panel goes live at once, so switching off asks first. */
  isRunning?: boolean;
}

export function SimulateSwitch(props: SimulateSwitchProps): ReactElement {
  const { projectId, connection, isRunning } = props;
  const { t } = useTranslation();
  const { feedback, runtime } = useAppServices();
  const isSimulating = useIsSimulating(projectId, connection.id);

  async function setSimulating(isOn: boolean): Promise<void> {
    if (isRunning && !isOn) {
      const isConfirmed = await feedback.confirm({
        title: t('simulation.stop.title'),
        text: t('simulation.stop.text', { name: connection.name }),
        confirmLabel: t('simulation.stop.confirm'),
        isDanger: true,
      });
      if (!isConfirmed) return;
    }
    await runtime.simulation.setSimulating(projectId, connection.id, isOn);
  }

  return (
    <SwitchField
      label={t('simulation.switchLabel')}
      help={t('simulation.switchHelp')}
      value={isSimulating}
      onChange={(isOn) => void setSimulating(isOn).catch(feedback.showError)}
    />
  );
}
