import {createContext, useContext} from 'react';

/** `{t, format, locale, language, today}`: all that turns values into text. */
export const LocaleContext = createContext(null);

export const useLocale = () => useContext(LocaleContext);
