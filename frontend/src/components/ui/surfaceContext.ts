import { createContext, use } from 'react';
import { useTheme } from '../../hooks/useTheme';

type SurfaceRole = 'background' | 'surface' | 'inset';

/** The colour role of the nearest screen, sheet or card. */
export const SurfaceContext = createContext<SurfaceRole>('surface');

/** Returns the fill that sets a control apart from the container behind it. */
export function useControlFill(): string {
  const { colors } = useTheme();
  return use(SurfaceContext) === 'surface' ? colors.inset : colors.surface;
}
