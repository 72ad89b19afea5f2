import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns the enclosing sheet: `{id, maxHeight, requestClose}`. `requestClose` asks first while the
 * sheet holds unsaved input.
 */
export const useSheet = () => useContext(SheetContext);
