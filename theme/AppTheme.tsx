import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
// MD3DarkTheme and MD3LightTheme would bundle all of Paper, because its Babel plugin cannot map them.
import {
  configureFonts,
  DefaultTheme as PAPER_THEME,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type Colors } from './tokens';
import { ColorsContext } from './useColors';

function buildPaperTheme(isDark: boolean, colors: Colors): MD3Theme {
  return {
    ...PAPER_THEME,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...PAPER_THEME.colors,
      primary: colors.primary,
      onPrimary: colors.white,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.inputBorder,
      error: colors.red,
      inverseSurface: colors.hero,
      inverseOnSurface: colors.white,
      inversePrimary: DARK_COLORS.blue,
    },
  };
}

function buildScheme(isDark: boolean, colors: Colors) {
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card, primary: colors.primary },
  };
  const variables = vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
  );
  return { colors, navigationTheme, variables, paperTheme: buildPaperTheme(isDark, colors) };
}

const LIGHT_SCHEME = buildScheme(false, LIGHT_COLORS);
const DARK_SCHEME = buildScheme(true, DARK_COLORS);

/** Light or dark follows the phone. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { colors, navigationTheme, variables, paperTheme } =
    useColorScheme() === 'dark' ? DARK_SCHEME : LIGHT_SCHEME;
  return (
    <ColorsContext value={colors}>
      <View className="flex-1 bg-page" style={variables}>
        <PaperProvider theme={paperTheme}>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </PaperProvider>
      </View>
    </ColorsContext>
  );
}
