import { z } from 'zod';

import { API_LIMITS } from '@/types/apiLimits';
import type { EntityData } from '@/types/records';

import { getDialUrl } from './phoneNumber';

export type EmergencyPlanData = EntityData['emergency_plan'];
export type EmergencyContact = EmergencyPlanData['contacts'][number];

const shortTextSchema = z.string().trim().max(API_LIMITS.maxNameLength, 'errors:tooLong');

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
  instructions: z.string().trim().max(API_LIMITS.maxNoteLength, 'errors:tooLong'),
});
