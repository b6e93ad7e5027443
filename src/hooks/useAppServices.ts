// The services that App built, for screens and hooks.
import { createContext, useContext } from 'react';
import type { AppServices } from '../services/createAppServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}
