// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import ptBR from './pt-BR';

function mergeSections(features, sectionName) {
  return Object.assign({}, ...Object.values(features).map((feature) => feature[sectionName]));
}

/** Each feature lists its own error codes and notification kinds, which merge into one table each. */
function buildCatalogue(features) {
  const errors = mergeSections(features, 'errors');
  const notificationKinds = mergeSections(features, 'notifications');
  return { translation: { ...features, errors, notificationKinds } };
}

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { 'pt-BR': buildCatalogue(ptBR), en: buildCatalogue(en) },
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** preference is "system", "pt-BR" or "en". */
export function applyLanguage(preference, deviceLanguageCode) {
  const systemLanguage = deviceLanguageCode === 'en' ? 'en' : 'pt-BR';
  i18n.changeLanguage(preference === 'system' ? systemLanguage : preference);
}

export default i18n;
