import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS's brief `inactive` state, such as during a permission prompt, counts as the foreground. */
export function useIsForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}
