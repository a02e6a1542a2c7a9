import { createInstance } from 'i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities in her own words.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

/** Translates the message of a domain schema, which is a key of the `validation` texts. */
export function translateValidation(messageKey: string | undefined): string | undefined {
  if (messageKey === undefined) return undefined;
  return t(
    `validation.${messageKey in en.validation ? (messageKey as keyof typeof en.validation) : 'invalid'}`,
  );
}
