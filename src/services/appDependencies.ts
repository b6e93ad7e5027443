// What an entry point hands to App.
import type { Clock } from '../domain/clock';
import type { CreateId } from '../domain/fieldSchemas';
import type { Observable } from '../domain/observable';
import type { CryptoProvider } from '../drivers/opcua/security/cryptoProvider';
import type { TcpTransport } from '../drivers/transport';
import type { SqlConnection } from '../storage/Database';
import type { AlarmSound } from './alarms/alarmSound';
import type { Billing } from './billing/billing';
import type {
  FileExchange,
  FileStore,
  Haptics,
  ImagePicker,
  SecretStore,
  SettingsStorage,
} from './devicePorts';
import type { CalculateSha256 } from './ImageLibrary';

export interface AppDependencies {
  appVersion: string;
  /** How the team server lists this device. */
  deviceName: string;
  /** Whether a team server's address may be http://. The release accepts only https://. */
  isHttpAllowed: boolean;
  clock: Clock;
  createId: CreateId;
  calculateSha256: CalculateSha256;
  crypto: CryptoProvider;
  getPreferredLanguages(): (string | null)[];
  createTransport(getIsWifiOnly: () => boolean): TcpTransport;
  openDatabase(fileName: string): Promise<SqlConnection>;
  settingsStorage: SettingsStorage;
  secrets: SecretStore;
  imageFiles: FileStore;
  imagePicker: ImagePicker;
  fileExchange: FileExchange;
  haptics: Haptics;
  alarmSound: AlarmSound;
  billing: Billing;
  isOnline: Observable<boolean>;
  /** Whether the app is in the foreground. */
  isActive: Observable<boolean>;
}
