import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/**
 * The ID that a form saves under: `existingId`, or one new ID for the form's lifetime, so that a
 * second tap on Save cannot add a duplicate.
 */
export function useRecordId(existingId: string | undefined): string {
  const [newId] = useState(useServices().createUuid);
  return existingId ?? newId;
}
