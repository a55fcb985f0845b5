import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

type Filters<Values> = Record<keyof Values, string | null>;

export interface RouteFilters<Values> {
  filters: Values;
  activeFilterCount: number;
  changeFilters(changes: Partial<Values>): void;
  clearFilters(): void;
}

/** A list's filters. Each navigation with route params of the same names presets them. */
export function useRouteFilters<Values extends Filters<Values>>(
  defaultFilters: Values,
): RouteFilters<Values> {
  const params = useLocalSearchParams<Record<string, string>>();
  const names = Object.keys(defaultFilters) as (keyof Values & string)[];
  const presetEntries = names.filter((name) => params[name]).map((name) => [name, params[name]]);
  const presetKey = JSON.stringify([presetEntries, params.openedAt]);
  const presetFilters: Values = { ...defaultFilters, ...Object.fromEntries(presetEntries) };
  const [state, setState] = useState({ presetKey, filters: presetFilters });
  if (state.presetKey !== presetKey && presetEntries.length > 0)
    setState({ presetKey, filters: presetFilters });

  return {
    filters: state.filters,
    activeFilterCount: names.filter((name) => state.filters[name] !== defaultFilters[name]).length,
    changeFilters: (changes) =>
      setState((previous) => ({ ...previous, filters: { ...previous.filters, ...changes } })),
    clearFilters: () => setState((previous) => ({ ...previous, filters: defaultFilters })),
  };
}
