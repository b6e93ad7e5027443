// Runtime's menu, and the simulation and lock sheets that it leads to. One is open at a time.
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../hooks/useAppServices';
import { LockSheet } from '../../lock/LockSheet';
import { SimulationSheet } from '../../simulation/SimulationSheet';
import type { PanelModeContext } from '../panelMode';
import { RunMenu } from './RunMenu';

type OpenSheet = { name: 'menu' | 'simulation' } | { name: 'lock'; hasPin: boolean };

interface RunMenuControls {
  sheet: ReactNode;
  openMenu(): void;
  openSimulation(): void;
}

export function useRunMenu({ document, panel, openPanel }: PanelModeContext): RunMenuControls {
  const { feedback, operatorLock } = useAppServices();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const projectId = document.project.id;
  const deviceConnections = document.connections.filter(({ protocol }) => protocol !== 'Simulated');
  const closeSheet = (): void => setOpenSheet(null);

  async function openSimulation(): Promise<void> {
    if (await operatorLock.authorize('changeOption')) setOpenSheet({ name: 'simulation' });
  }

  async function openLockSheet(): Promise<void> {
    setOpenSheet({ name: 'lock', hasPin: await operatorLock.hasPin(projectId) });
  }

  return {
    openMenu: () => setOpenSheet({ name: 'menu' }),
    openSimulation,
    sheet: (
      <>
        {openSheet?.name === 'menu' && (
          <RunMenu
            document={document}
            panel={panel}
            openPanel={openPanel}
            onOpenSimulation={deviceConnections.length > 0 ? openSimulation : undefined}
            onLock={() => void openLockSheet().catch(feedback.showError)}
            onClose={closeSheet}
          />
        )}
        {openSheet?.name === 'simulation' && (
          <SimulationSheet
            projectId={projectId}
            connections={deviceConnections}
            onClose={closeSheet}
          />
        )}
        {openSheet?.name === 'lock' && (
          <LockSheet projectId={projectId} hasPin={openSheet.hasPin} onClose={closeSheet} />
        )}
      </>
    ),
  };
}
