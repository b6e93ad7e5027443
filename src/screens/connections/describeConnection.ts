// How lists show a connection and its state.
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tone';
import type { Connection, Protocol } from '../../domain/connection';
import type { ConnectionState } from '../../runtime/connectionStatus';

export const PROTOCOL_ICONS: Record<Protocol, IconName> = {
  ModbusTcp: 'electric-meter',
  S7: 'memory',
  Logix: 'developer-board',
  Pccc: 'dns',
  OpcUa: 'hub',
  Simulated: 'science',
};

export const STATE_TONES: Record<ConnectionState, Tone> = {
  Connected: 'success',
  Connecting: 'warning',
  Disconnected: 'neutral',
  Error: 'danger',
};

export function describeConnection(connection: Connection, t: TFunction): string {
  const { protocol, host, port } = connection;
  if (protocol === 'Simulated') return t('connections.protocols.Simulated.help');
  const parts = [t(`connections.protocols.${protocol}.short`), `${host}:${port}`];
  if (connection.protocol === 'ModbusTcp') {
    parts.push(t('connections.modbus.unit', { unitId: connection.params.unitId }));
  }
  return parts.join(' · ');
}
