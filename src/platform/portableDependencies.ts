// The adapters whose libraries run on a phone and in a browser alike.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { AppDependencies } from '../services/appDependencies';
import { createSystemAlarmSound } from './createSystemAlarmSound';
import { openSqliteConnection } from './openSqliteConnection';
import { systemClock } from './systemClock';
import { systemHaptics } from './systemHaptics';
import { systemImagePicker } from './systemImagePicker';

async function calculateSha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const portableDependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  deviceName: (Constants.deviceName || 'Tagdeck').slice(0, 100),
  clock: systemClock,
  createId: () => randomUUID(),
  calculateSha256,
  getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode),
  openDatabase: openSqliteConnection,
  settingsStorage: AsyncStorage,
  imagePicker: systemImagePicker,
  haptics: systemHaptics,
  alarmSound: createSystemAlarmSound(),
} satisfies Partial<AppDependencies>;
