import { z } from 'zod';

import { instructionsSchema, shortTextSchema } from '@/domain/textSchemas';
import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData } from '@/types/records';

import { getDialUrl } from './phoneNumber';

export type EmergencyPlanData = EntityData['emergency_plan'];
export type EmergencyContact = EmergencyPlanData['contacts'][number];

function isBlank({ label, phone }: EmergencyContact): boolean {
  return label === '' && phone === '';
}

const contactSchema = z
  .object({ label: shortTextSchema, phone: shortTextSchema })
  .refine((contact) => isBlank(contact) || getDialUrl(contact.phone) !== null, {
    path: ['phone'],
    message: 'wellbeing:errors.invalidPhone',
  });

/** Blank contacts are dropped. */
export const planSchema: z.ZodType<EmergencyPlanData, EmergencyPlanData> = z.object({
  contacts: z
    .array(contactSchema)
    .transform((contacts) => contacts.filter((contact) => !isBlank(contact))),
  instructions: instructionsSchema,
  allergies: z.string().trim().max(API_LIMITS.maxDescriptionLength, 'errors:tooLong'),
});
