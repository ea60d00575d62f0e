import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH } from '../locales/en';

export const i18n = createInstance();

// React draws text as text, so i18next need not escape it.
i18n
  .use(initReactI18next)
  .init({ lng: 'en', initAsync: false, resources: {}, interpolation: { escapeValue: false, skipOnVariables: true } });
for (const texts of ENGLISH) i18n.addResourceBundle('en', 'translation', texts, true);

/** Refusals and field problems arrive as English sentences, which are their own keys in the `messages` namespace. */
export const translateMessage = (message) =>
  i18n.t(message, { ns: 'messages', keySeparator: false, nsSeparator: false, skipInterpolation: true });
