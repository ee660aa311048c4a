import type { Schemas } from '@/types/records';

import { defineRoute } from './routing';

/** The label ID is invented. */
export const SAMPLE_DRUGS: Schemas['DrugMatch'][] = [
  { name: 'Kuvan', genericName: 'Sapropterin', labelSetId: '00000000-0000-4000-8000-000000000001' },
  { name: 'Levocarnitine', genericName: null, labelSetId: null },
];

export const drugRoutes = [
  defineRoute('get', '/drugs', ({ query }) => {
    const text = (query.query ?? '').toLowerCase();
    return SAMPLE_DRUGS.filter((drug) => drug.name.toLowerCase().includes(text));
  }),
];
