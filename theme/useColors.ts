import { createContext, use } from 'react';

import { LIGHT_COLORS, type Colors } from './tokens';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** For components that take no `className`, such as icons, charts and animated views. */
export function useColors(): Colors {
  return use(ColorsContext);
}
