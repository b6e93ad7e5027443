// The Simulate switch and the simulated tags of each connection, over the running panel.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { Sheet } from '../../components/Sheet';
import type { Connection } from '../../domain/connection';
import { useAppServices } from '../../hooks/useAppServices';
import { spacing } from '../../theme/tokens';
import { SimulatedTagList } from './SimulatedTagList';
import { SimulateSwitch } from './SimulateSwitch';

const SHEET_HEIGHT = 560;

interface SimulationSheetProps {
  projectId: string;
  /** Those that stand for a real device. */
  connections: readonly Connection[];
  onClose(): void;
}

export function SimulationSheet(props: SimulationSheetProps): ReactElement | null {
  const { projectId, connections, onClose } = props;
  const { t } = useTranslation();
  const { simulation } = useAppServices().runtime;
  const [connectionId, setConnectionId] = useState(
    () => connections.find(({ id }) => simulation.isSimulating(projectId, id))?.id,
  );
  const connection = connections.find(({ id }) => id === connectionId) ?? connections[0];
  if (!connection) return null;
  return (
    <Sheet
      isList
      listHeight={SHEET_HEIGHT}
      title={t('simulation.title')}
      subtitle={connection.name}
      onClose={onClose}
    >
      <View style={styles.header}>
        {connections.length > 1 && (
          <ChipRow
            options={connections.map(({ id, name }) => ({ value: id, label: name }))}
            value={connection.id}
            onChange={(id) => setConnectionId(id)}
          />
        )}
        <SimulateSwitch isRunning projectId={projectId} connection={connection} />
      </View>
      <SimulatedTagList key={connection.id} projectId={projectId} connection={connection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, gap: spacing.sm } });
