import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';

/** Trimmed text, which may be blank, of at most the server's length for a name. */
export const shortTextSchema = z.string().trim().max(API_LIMITS.maxNameLength, 'errors:tooLong');

export const noteSchema = z.string().trim().max(API_LIMITS.maxNoteLength, 'errors:tooLong');

/** `requiredMessage` is the translation key for blank text. */
export function createRequiredTextSchema(requiredMessage: string): z.ZodString {
  return shortTextSchema.min(1, requiredMessage);
}

/** Long enough for a clinic's whole letter. */
export const instructionsSchema = z
  .string()
  .trim()
  .max(API_LIMITS.maxInstructionsLength, 'wellbeing:errors.instructionsTooLong');
