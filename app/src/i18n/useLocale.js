import {createContext, useContext, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {tellSystemLanguage} from '../services/systemLanguage';
import {i18n} from './i18n';
import {createLocale} from './locale';

// One subscription serves the app: a screen holds hundreds of Text nodes.
const LocaleContext = createContext(createLocale('en'));

export function LocaleProvider({language, children}) {
  const {t} = useTranslation('translation', {i18n, lng: language});
  const locale = useMemo(() => createLocale(language, t), [language, t]);
  useEffect(() => tellSystemLanguage(locale), [locale]);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export const useLocale = () => useContext(LocaleContext);
