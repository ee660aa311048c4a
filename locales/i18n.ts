import { createInstance, type PostProcessorModule } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** A value that ends in an abbreviation, such as "3.7 exch.", can also end its sentence. */
const singleFullStop: PostProcessorModule = {
  type: 'postProcessor',
  name: 'singleFullStop',
  process: (text) => text.replace(/([^.]\.)\.(?=\s|$)/g, '$1'),
};

export const i18n = createInstance({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // Interpolated values are users' text: React Native renders them literally, and the report
  // templates escape them for HTML.
  interpolation: { escapeValue: false },
  postProcess: singleFullStop.name,
});

void i18n.use(singleFullStop).init();
