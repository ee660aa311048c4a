import { z } from 'zod';

import { createRequiredTextSchema, noteSchema } from '@/domain/textSchemas';

import { PLACE_TYPES } from './places';

export const suggestionSchema = z.object({
  name: createRequiredTextSchema('nearby:form.errors.name'),
  type: z.enum(PLACE_TYPES),
  // A suggestion has no coordinates, so the operator locates it by its address.
  address: createRequiredTextSchema('nearby:form.errors.address'),
  city: createRequiredTextSchema('nearby:form.errors.city'),
  notes: noteSchema,
});

export type SuggestionForm = z.infer<typeof suggestionSchema>;
