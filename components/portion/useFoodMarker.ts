import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';

/** Whether the profile has marked a food, and a setter that resolves to false on failure. */
export function useFoodMarker(
  entity: 'favorite_food' | 'uncounted_food',
  foodId: string,
): [boolean, (isMarked: boolean) => Promise<boolean>] {
  const { saveRecord, deleteRecord } = useRecordWriter();
  const marker = useRecords(entity).find((record) => record.foodId === foodId);

  async function setIsMarked(isMarked: boolean): Promise<boolean> {
    if (isMarked) return (await saveRecord(entity, { foodId })) !== null;
    return marker === undefined || (await deleteRecord(entity, marker.id)) !== null;
  }

  return [marker !== undefined, setIsMarked];
}
