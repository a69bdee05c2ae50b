import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing sheet so that `view` is at its top. */
export const SheetScrollContext = createContext<(view: View) => void>(() => {});
