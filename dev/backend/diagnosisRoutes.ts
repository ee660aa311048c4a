import type { Schemas } from '@/types/records';

import { BackendError, defineRoute, type Route } from './routing';

const DIAGNOSES: readonly Schemas['DiagnosisMatch'][] = [
  { code: 'E70.0', label: 'Classical phenylketonuria', commonNames: ['PKU'] },
  { code: 'L30.9', label: 'Dermatitis, unspecified', commonNames: ['eczema'] },
];

const ARTICLE_SOURCE = {
  isOfficial: false,
  sourceName: 'MedlinePlus, National Library of Medicine',
};

const ARTICLES: readonly Schemas['DiagnosisArticle'][] = [
  {
    ...ARTICLE_SOURCE,
    matchedCode: 'E70.0',
    title: 'Phenylketonuria (PKU)',
    blocks: [{ kind: 'paragraph', text: 'In PKU, the body cannot break down phenylalanine.' }],
    url: 'https://medlineplus.gov/genetics/condition/phenylketonuria/',
  },
  {
    ...ARTICLE_SOURCE,
    matchedCode: 'J45',
    title: 'Asthma',
    blocks: [
      { kind: 'heading', text: 'Common triggers' },
      { kind: 'list_item', text: 'Colds and flu' },
    ],
    url: 'https://medlineplus.gov/asthma.html',
  },
];

export const diagnosisRoutes: Route[] = [
  defineRoute('get', '/diagnoses', ({ query: { query = '' } }) =>
    DIAGNOSES.filter(({ code, label, commonNames }) =>
      [code, label, ...commonNames].join(' ').toLowerCase().includes(query.toLowerCase()),
    ),
  ),
  defineRoute('get', '/diagnoses/{code}/article', ({ path }) => {
    const article = ARTICLES.find(({ matchedCode }) => path.code.startsWith(matchedCode));
    if (!article) throw new BackendError(404, 'not_found');
    return article;
  }),
];
