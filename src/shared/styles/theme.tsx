import { VariableContextProvider } from 'nativewind';
import { createContext, use, type PropsWithChildren } from 'react';

import { PALETTES, type ColourScheme, type Palette } from './palette';

const SchemeContext = createContext<ColourScheme>('dark');

const variablesOf = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, colour]) => [`--${token}`, colour]));

const VARIABLES = { dark: variablesOf(PALETTES.dark), light: variablesOf(PALETTES.light) };

export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColourScheme }>) {
  return (
    <SchemeContext value={scheme}>
      <VariableContextProvider value={VARIABLES[scheme]}>{children}</VariableContextProvider>
    </SchemeContext>
  );
}

export const useScheme = () => use(SchemeContext);

/** For props that take a colour rather than a class. */
export const usePalette = () => PALETTES[useScheme()];
