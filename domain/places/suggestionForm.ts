import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';

import { PLACE_TYPES } from './places';

function createRequiredText(missingMessage: string): z.ZodString {
  return z.string().trim().min(1, missingMessage).max(API_LIMITS.maxNameLength, 'errors:tooLong');
}

export const suggestionSchema = z.object({
  name: createRequiredText('nearby:form.errors.name'),
  type: z.enum(PLACE_TYPES),
  // A suggestion has no coordinates, so the operator locates it by its address.
  address: createRequiredText('nearby:form.errors.address'),
  city: createRequiredText('nearby:form.errors.city'),
  notes: z.string().trim().max(API_LIMITS.maxNoteLength, 'errors:tooLong'),
});

export type SuggestionForm = z.infer<typeof suggestionSchema>;
