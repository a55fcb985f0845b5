import { useStore } from 'zustand';

import { useAppContext } from '@/context/AppContext';
import type { Services } from '@/services/Services';
import type { AppState } from '@/stores/appStore';
import type { Stores } from '@/stores/createStores';
import type { SessionState } from '@/stores/sessionStore';

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppContext().stores.app, selector);
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useAppContext().stores.session, selector);
}

export function useIsOnline(): boolean {
  return useAppState((state) => state.isOnline);
}

export function useSnackbar(): Pick<AppState, 'showMessage' | 'showError'> {
  return useAppContext().stores.app.getInitialState();
}

export function useChangeLanguage(): Stores['changeLanguage'] {
  return useAppContext().stores.changeLanguage;
}
