import { createContext, useContext } from 'react';
import { darkPalette, type Palette } from './palettes';

export const PaletteContext = createContext(darkPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
