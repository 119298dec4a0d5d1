import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { actionsOf, type Actions } from '@/stores/actions';
import { createStores, type Stores } from '@/stores/appStores';
import type { Sample } from '@/stores/sample';
import type { Services } from '@/types/services.types';
import { createDateText, type DateText } from '@/utils/dateText';

/** One running app: its services and all that is made from them. */
export interface Runtime {
  services: Services;
  stores: Stores;
  /** Null until the sample plan has been opened. */
  sample: StoreApi<Sample | null>;
  dateText: DateText;
  /** For each sheet that is asking something, who is waiting for the answer. */
  askers: Map<string, (answer: unknown) => void>;
}

export function createRuntime(services: Services): Runtime {
  const { locale, uses24HourClock } = services.device;
  return {
    services,
    stores: createStores(services),
    sample: createStore<Sample | null>(() => null),
    dateText: createDateText(locale, uses24HourClock),
    askers: new Map(),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside AppProviders');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useStores(): Stores {
  return useRuntime().stores;
}

export function useActions(): Actions {
  return actionsOf(useStores());
}
