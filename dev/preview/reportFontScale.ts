import { Dimensions } from 'react-native';

/** react-native-web always reports a font scale of 1. The screenshot scenes set `data-font-scale` on the page. */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
