import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { BRAND_PALETTE_INDEX } from './palettes';

interface ThemeScopeValue {
  /** Selects the course palette that supplies the primary colours. */
  paletteIndex: number;
  /** True when the subtree is drawn on the palette's colour, so text and controls are white. */
  filled: boolean;
}

export const ThemeScopeContext = createContext<ThemeScopeValue>({
  paletteIndex: BRAND_PALETTE_INDEX,
  filled: false,
});

interface ThemeScopeProps extends Partial<ThemeScopeValue> {
  children: ReactNode;
}

/** Changes the colours that useTheme returns in a subtree. An omitted prop is inherited. */
export function ThemeScope({ paletteIndex, filled, children }: ThemeScopeProps): ReactElement {
  const parentScope = useContext(ThemeScopeContext);
  const scope = useMemo(
    () => ({ paletteIndex: paletteIndex ?? parentScope.paletteIndex, filled: filled ?? parentScope.filled }),
    [paletteIndex, filled, parentScope],
  );

  return <ThemeScopeContext value={scope}>{children}</ThemeScopeContext>;
}
