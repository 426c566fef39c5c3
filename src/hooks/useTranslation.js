import { createContext, useContext } from 'react';

export const LocalizationContext = createContext(null);

/** Returns `{ language, translate(key, values) }`. */
export const useTranslation = () => useContext(LocalizationContext);

/** Returns the functions of lib/formatters.js for the app's language. */
export const useFormatters = () => useContext(LocalizationContext).formatters;
