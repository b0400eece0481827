// Hermes has no Intl.PluralRules, and Arabic needs all six forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {ar} from './ar/strings';
import {en} from './en/strings';

export const LANGUAGES = ['en', 'ar'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ar: {translation: ar}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings go into Text, never into markup.
  interpolation: {escapeValue: false},
});
