import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '@/services/Services';
import { createStores, type Stores } from '@/stores/createStores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  useEffect(() => value.stores.start(), [value]);
  return (
    <AppContext value={value}>
      <I18nextProvider i18n={value.stores.i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext needs an AppProvider');
  return value;
}
