import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {LocaleContext} from '~context/locale';
import {createFormat} from '~domain/format';
import {useSession} from '~hooks/useSession';

/** The language follows the phone. The locale is the saved one once there is one. */
const LocaleProvider = ({children}) => {
  const {t, i18n} = useTranslation();
  const {settings, detected, today} = useSession();
  const {locale} = settings ?? detected;
  const {language} = i18n;

  useEffect(() => {
    if (detected.language !== language) {
      i18n.changeLanguage(detected.language);
    }
  }, [i18n, language, detected.language]);

  const value = useMemo(() => {
    const format = createFormat({locale, language});
    return {t, format, locale, language, today};
  }, [t, locale, language, today]);

  return <LocaleContext value={value}>{children}</LocaleContext>;
};

export default LocaleProvider;
