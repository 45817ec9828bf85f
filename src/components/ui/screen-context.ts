import { createContext } from 'react';

/** The padding that keeps the end of scrolling content clear of the FAB and the home indicator. */
export const BottomPaddingContext = createContext(0);

export const IsInScreenListContext = createContext(false);

/** True where the parent supplies neither gutters nor scrolling. */
export const IsInFixedScreenContext = createContext(false);
