import { createSampleLog } from '@/dev/backend/sampleData';
import { RECORD_SCHEMAS } from '@/types/apiRecords';
import { createParser } from '@/utils/createParser';

const LOG = createSampleLog('2027-03-10', 50);

function createCompiledParser() {
  const parseLog = createParser(RECORD_SCHEMAS.food_log);
  for (let index = 0; index < 1000; index += 1) parseLog(LOG);
  return parseLog;
}

test('a compiled parser fills defaults and keeps unknown fields, in a copy', () => {
  const { eatenAt: _eatenAt, ...olderLog } = LOG;
  const parseLog = createCompiledParser();

  expect(parseLog({ ...olderLog, newField: 1 }).data).toEqual({ ...LOG, newField: 1 });
  expect(parseLog(LOG).data).not.toBe(LOG);
});

test('a compiled parser names the invalid field', () => {
  expect(createCompiledParser()({ ...LOG, meal: 'brunch' }).error.issues[0].path).toEqual(['meal']);
});
