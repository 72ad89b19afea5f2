import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns the enclosing sheet: `{maxHeight, close, requestClose, setCloseGuard}`. While a guard
 * function is set, `requestClose` calls it instead of closing.
 */
export const useSheet = () => useContext(SheetContext);
