import { createContext, useContext } from 'react';

export const TranslatorContext = createContext(null);

/** Returns the translator of the app's language (see `getTranslator`). */
export const useTranslation = () => useContext(TranslatorContext);
