import {useLocale} from '~context/locale';

/** Returns a function that puts `{code, details}` into words. */
export const useErrorText = () => {
  const {t, format} = useLocale();
  return ({code, details = {}}) =>
    t([`errors.${code}`, 'errors.unexpected'], {
      ...details,
      limit: format.number(details.limit ?? 0),
    });
};
