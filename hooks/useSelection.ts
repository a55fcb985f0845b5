import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { toggleValue } from '@/utils/sets';

import { useServices } from './useApp';

interface SelectionState {
  /** Null while the list is not in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  select(ids: string[]): void;
  toggle(id: string): void;
  exit(): void;
}

export type SelectionStore = StoreApi<SelectionState>;

/** Null outside a SelectionScope, and for a rep. A store, so that a tap renders only its own row. */
export const SelectionContext = createContext<SelectionStore | null>(null);

export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set) => ({
    selectedIds: null,
    select: (ids) => set({ selectedIds: new Set(ids) }),
    toggle: (id) => set(({ selectedIds }) => ({ selectedIds: new Set(toggleValue(selectedIds ?? [], id)) })),
    exit: () => set({ selectedIds: null }),
  }));
}

/** A card's `onLongPress`: it enters selection mode with that record selected. */
export function useStartSelection(recordId: string): (() => void) | undefined {
  const store = use(SelectionContext);
  const { haptics } = useServices();
  if (!store) return undefined;
  return () => {
    haptics.playSelection();
    store.getState().select([recordId]);
  };
}
