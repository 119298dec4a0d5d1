import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useApp';
import { useToday } from '@/hooks/useDateText';
import { useHeldWhileCovered } from '@/hooks/useHeldWhileCovered';
import { agendaOf, type Agenda } from '@/planning/progress/agenda';

/** Null until every project has been read. It follows an edit once that has been painted. */
export function useAgenda(keptIds?: string[]): Agenda | null {
  const { projects, loading } = useStores();
  const today = useToday();
  const isComplete = useStore(loading, (state) => state.stage === 'complete');
  const latest = useStore(projects, (state) => (isComplete ? state.loaded : null));
  const loaded = useDeferredValue(useHeldWhileCovered(latest));
  return loaded && agendaOf(Object.values(loaded), today, keptIds);
}
