import { createContext, useContext } from 'react';
import type { Archive } from './Archive';
import type { Clock } from './Clock';
import type { DatePicker } from './DatePicker';
import type { Device } from './Device';
import type { Files } from './Files';
import type { PeerLink } from './PeerLink';
import type { Random } from './Random';
import type { SecureStore } from './SecureStore';
import type { SqlDatabase } from './SqlDatabase';

/** Everything that the app needs from the platform. An entry point chooses the implementations. */
export type Services = {
  openDatabase: () => Promise<SqlDatabase>;
  clock: Clock;
  random: Random;
  files: Files;
  archive: Archive;
  peerLink: PeerLink;
  secureStore: SecureStore;
  device: Device;
  DatePicker: DatePicker;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
