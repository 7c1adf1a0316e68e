import { createContext, useContext } from 'react';

import type { AccountServices } from './accountServices';
import type { CoreServices } from './coreServices';
import type { TrackServices } from './trackServices';

export type * from './accountServices';
export type * from './coreServices';
export type * from './mapRenderer';
export type * from './mapServices';
export type * from './trackServices';

/** Everything that needs native code. An entry point creates it and hands it to `App`. */
export type Services = CoreServices & TrackServices & AccountServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}

/**
 * Returns a getter that creates one value per `Services` object.
 * Stores made this way are shared by screens and background tasks, and are new in every test.
 */
export function scopeToServices<Value>(
  createValue: (services: Services) => Value,
): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    const value = values.get(services) ?? createValue(services);
    values.set(services, value);
    return value;
  };
}
