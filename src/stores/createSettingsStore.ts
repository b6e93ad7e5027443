// The user's settings. A damaged field falls back to its default and leaves the others alone.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_POLL_MS } from '../domain/connection';
import { pollIntervalSchema } from '../domain/fieldSchemas';
import { parseJson } from '../domain/parseJson';
import { LANGUAGE_CODES } from '../locales/languages';
import type { SettingsStorage } from '../services/devicePorts';

export const SETTINGS_KEY = 'tagdeck.settings';
export const TREND_RETENTION_DAYS = [1, 7, 30, 90, 365] as const;
export const TREND_STORAGE_MEGABYTES = [50, 200, 500, 1000, 2000] as const;

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGE_CODES]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  isKeepAwakeEnabled: z.boolean().catch(true),
  isAlarmSoundEnabled: z.boolean().catch(true),
  isAlarmVibrationEnabled: z.boolean().catch(true),
  defaultPollMs: pollIntervalSchema.catch(DEFAULT_POLL_MS),
  /** Android only: reach devices over Wi-Fi even if it has no internet. */
  isWifiOnly: z.boolean().catch(false),
  trendRetentionDays: z.literal(TREND_RETENTION_DAYS).catch(30),
  trendStorageMegabytes: z.literal(TREND_STORAGE_MEGABYTES).catch(500),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  store: StoreApi<Settings>;
  update(changes: Partial<Settings>): void;
}

export async function createSettingsStore(
  storage: SettingsStorage,
  onSaveError: (error: unknown) => void,
): Promise<SettingsStore> {
  const stored = parseJson((await storage.getItem(SETTINGS_KEY)) ?? '{}');
  const store = createStore(() => settingsSchema.parse(Object.assign({}, stored)));
  return {
    store,
    update(changes) {
      store.setState(changes);
      storage.setItem(SETTINGS_KEY, JSON.stringify(store.getState())).catch(onSaveError);
    },
  };
}
