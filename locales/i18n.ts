import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // Interpolated values are users' text: React Native renders them literally, and the report
  // templates escape them for HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
