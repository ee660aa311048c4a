import { createSampleLog } from '@/dev/backend/sampleData';
import { createImportBatches, createUndoBatches, IMPORT_BATCH_SIZE } from '@/storage/importEdits';
import { API_LIMITS } from '@/types/apiLimits';
import { addDays } from '@/utils/dates';

const ORIGIN = {
  importId: 'import',
  fileName: 'diary.csv',
  importedAt: '2027-03-10T12:00:00.000Z',
};

function createLogs(count, dayCount) {
  return Array.from({ length: count }, (_, index) => ({
    entity: 'food_log',
    id: `log-${index}`,
    data: createSampleLog(addDays('2020-01-01', (index * 37) % dayCount), 50),
  }));
}

const isPart = ({ entity }) => entity === 'import_part';
const listRecords = (batch) => batch.filter((edit) => !isPart(edit));
const listIds = (edits) => edits.map(({ id }) => id).sort();

describe('createImportBatches', () => {
  it.each([1, 100])('saves each record once, in bounded batches, over %i days', (dayCount) => {
    const logs = createLogs(1200, dayCount);
    const batches = createImportBatches(logs, ORIGIN).map(listRecords);

    expect(listIds(batches.flat())).toEqual(listIds(logs));
    expect(Math.max(...batches.map(({ length }) => length))).toBeLessThanOrEqual(
      Math.min(IMPORT_BATCH_SIZE, API_LIMITS.maxRecordsPerImportPart),
    );
  });

  it('lists the records of each batch in its own parts', () => {
    for (const batch of createImportBatches(createLogs(1200, 100), ORIGIN)) {
      const listedIds = batch.filter(isPart).flatMap(({ data }) => data.recordIds);
      expect(listedIds.sort()).toEqual(listIds(listRecords(batch)));
    }
  });

  it('keeps a day in one batch, and the days in order', () => {
    const dates = createImportBatches(createLogs(1200, 100), ORIGIN).flatMap((batch) => [
      ...new Set(listRecords(batch).map(({ data }) => data.localDate)),
    ]);

    expect(dates).toEqual(Array.from({ length: 100 }, (_, index) => addDays('2020-01-01', index)));
  });

  it('saves an entity with few records in the first batch', () => {
    const target = { entity: 'target', id: 'target', data: { effectiveFrom: '2026-01-01' } };

    expect(createImportBatches([...createLogs(1200, 100), target], ORIGIN)[0]).toContain(target);
  });
});

describe('createUndoBatches', () => {
  it('deletes a part only after its records', () => {
    const recordIds = listIds(createLogs(500, 1));
    const batches = createUndoBatches([{ id: 'part', recordEntity: 'food_log', recordIds }]);

    expect(batches.map(({ length }) => length)).toEqual([250, 250, 1]);
    expect(batches.flat().map(({ id }) => id)).toEqual([...recordIds, 'part']);
  });
});
