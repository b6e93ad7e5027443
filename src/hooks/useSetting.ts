// One of the user's settings. Change it with useAppServices().settings.update().
import { useStore } from 'zustand';
import type { Settings } from '../stores/createSettingsStore';
import { useAppServices } from './useAppServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppServices().settings.store, (settings) => settings[name]);
}
