import { act, screen, waitFor } from 'expo-router/testing-library';

import { createFoodLogEdit } from '@/dev/seed/sampleRecords';
import { pickData } from '@/domain/dataExport/jsonExport';
import { createTargetSchedule, getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { StorageError } from '@/storage/errors';
import { addDays, toLocalDate } from '@/utils/dates';

import { pressControl } from '../support/controls';
import { CRONOMETER_FILE, PKU_TOOLS_LEVELS_FILE } from '../support/importFiles';
import { createSignedInPhone, launchApp, renderApp } from '../support/renderApp';
import { SAMPLE_ENTITY_EDITS } from '../support/sampleEntities';

async function openImport(family) {
  const app = await renderApp('/settings/import', family);
  const session = app.stores.session.getSession();
  return { ...app, readRecords: (entity) => session.readRecords(app.profileId, entity) };
}

async function chooseFile({ services }, text, file = {}) {
  const pickedFile = {
    name: 'history.csv',
    byteCount: text.length,
    readText: async () => text,
    ...file,
  };
  services.documents.pickFile = async () => pickedFile;
  await pressControl('button', /^Choose a/);
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function saveImport() {
  await pressControl('button', /^Add [\d,]+ records?$/);
  await screen.findByText('Earlier imports');
}

async function exportFile(family, rowName) {
  const { sharedDocuments } = await renderApp('/settings/export', family);
  await pressControl('button', rowName);
  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  screen.unmount();
  return sharedDocuments[0].content;
}

function createLimitEdit(dailyLimit, effectiveFrom) {
  const data = { nutrient: 'phe', kind: 'limit', includesFormula: false, dailyMinimum: null };
  return { entity: 'target', data: { ...data, dailyLimit, effectiveFrom, isInitial: true } };
}

test('nothing is saved before the preview is confirmed', async () => {
  const app = await openImport();
  await chooseFile(app, CRONOMETER_FILE);

  expect(await screen.findByText('Bananas, Raw')).toBeOnTheScreen();
  expect(await app.readRecords('food_log')).toEqual([]);
});

test('the preview names each row that is left out, and why', async () => {
  await chooseFile(await openImport(), `${CRONOMETER_FILE}2025-13-01,,Lunch,Pear,80.00 g,,,,`);

  expect(await screen.findByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText(/“2025-13-01” isn’t a date/)).toBeOnTheScreen();
});

test('importing a file twice adds nothing', async () => {
  const app = await openImport();
  await chooseFile(app, CRONOMETER_FILE);
  await saveImport();
  await chooseFile(app, CRONOMETER_FILE);

  expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
  expect(await app.readRecords('food_log')).toHaveLength(3);
});

describe('an import that full storage interrupts', () => {
  async function interruptImport() {
    const app = await openImport();
    const [header, row] = CRONOMETER_FILE.split(/\r?\n/);
    const rows = Array.from({ length: 300 }, (_, index) =>
      row.replace(/\d{4}-\d\d-\d\d/, addDays('2024-01-01', index)),
    );
    const text = [header, ...rows].join('\n');
    await chooseFile(app, text);
    const { database } = app.stores.session.getSession();
    const saveEdits = database.saveEdits.bind(database);
    jest
      .spyOn(database, 'saveEdits')
      .mockImplementationOnce(saveEdits)
      .mockRejectedValueOnce(new StorageError(new Error('database or disk is full')));
    await saveImport();
    return { app, text };
  }

  test('is completed by importing the file again', async () => {
    const { app, text } = await interruptImport();
    expect(screen.getByText('Only part of “history.csv” was added')).toBeOnTheScreen();
    await chooseFile(app, text);
    await screen.findByText(/^250 records are already here/);
    await saveImport();

    expect(await app.readRecords('food_log')).toHaveLength(300);
  });

  test('can be undone', async () => {
    const { app } = await interruptImport();
    await pressControl('button', 'Undo the import of history.csv');
    await pressControl('button', 'Undo import');
    await screen.findByText('Import undone');

    expect(await app.readRecords('food_log')).toEqual([]);
  });
});

test('two equal rows are two entries', async () => {
  const app = await openImport();
  await chooseFile(app, CRONOMETER_FILE + CRONOMETER_FILE.split('\n')[1]);
  await saveImport();

  expect(await app.readRecords('food_log')).toHaveLength(4);
});

test('Undo removes a whole import and nothing else, and the file can be imported again', async () => {
  const app = await openImport({
    records: [createFoodLogEdit('09040', 100, 'lunch', '2025-03-04')],
  });
  await chooseFile(app, CRONOMETER_FILE);
  await saveImport();

  await pressControl('button', 'Undo the import of history.csv');
  await pressControl('button', 'Undo import');
  await screen.findByText('Import undone');
  expect(await app.readRecords('food_log')).toMatchObject([{ foodId: '09040' }]);

  await chooseFile(app, CRONOMETER_FILE);
  await saveImport();
  expect(await app.readRecords('food_log')).toHaveLength(4);
});

test('a daily total is left out where the day has entries', async () => {
  const app = await openImport({
    records: [createFoodLogEdit('09040', 100, 'lunch', '2025-03-04')],
  });
  await chooseFile(
    app,
    'Date,Total Phe (in mg),Total kcal,Incomplete\n2025-03-04,250,1400,Yes\n2025-03-05,260,1400,No',
  );
  await saveImport();

  const logs = await app.readRecords('food_log');
  expect(logs.map(({ localDate }) => localDate)).toEqual(['2025-03-04', '2025-03-05']);
});

test('levels without a unit cannot be previewed until it is chosen', async () => {
  await chooseFile(await openImport(), PKU_TOOLS_LEVELS_FILE);
  await pressControl('button', 'Preview');

  expect(await screen.findByText('Answer the questions above first.')).toBeOnTheScreen();
});

test('a spreadsheet’s unknown column is matched by hand', async () => {
  const app = await openImport();
  await chooseFile(app, 'When,Mia on the scale\n3/4/25,18.2');
  await pressControl('radio', 'Weights');
  await pressControl('button', /^When: Skip/);
  await pressControl('radio', 'Date');
  await pressControl('button', /^Mia on the scale: Skip/);
  await pressControl('radio', 'Weight');
  await pressControl('radio', 'Apr 3, 2025');
  await pressControl('radio', 'kg');
  await pressControl('button', 'Preview');
  await saveImport();

  expect(await app.readRecords('growth_measurement')).toMatchObject([
    { kind: 'weight', value: 18.2, measuredOn: '2025-04-03' },
  ]);
});

test('a level in an unlikely unit is questioned in the preview', async () => {
  await chooseFile(await openImport(), 'Date,Phe (mg/dL)\n2025-03-04,420');
  await pressControl('button', 'Preview');

  expect(await screen.findByText(/One value looks unusual/)).toBeOnTheScreen();
});

test('a file over 50 MB is refused unread', async () => {
  const readText = jest.fn();
  await chooseFile(await openImport(), '', { byteCount: 50_000_001, readText });

  expect(await screen.findByText(/over 50 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

describe('a JSON export', () => {
  const records = SAMPLE_ENTITY_EDITS.filter(({ entity }) => entity !== 'import_part');

  test('gives a new account the same records, and adds nothing the second time', async () => {
    const text = await exportFile({ targets: [], records }, /JSON/);
    const app = await openImport({ targets: [] });
    await chooseFile(app, text);
    await saveImport();

    for (const [entity, exportedRecords] of Object.entries(JSON.parse(text).records)) {
      const listData = (list) =>
        list.map((record) => ({ ...pickData(entity, record), enteredAt: 0 }));
      const importedData = listData(await app.readRecords(entity));
      if (entity !== 'import_part')
        expect(importedData).toEqual(expect.arrayContaining(listData(exportedRecords)));
    }
    await chooseFile(app, text);
    expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
    expect(screen.queryByText(/left out/)).toBeNull();
  });

  test('keeps its limit for past days, and setup’s limit for today', async () => {
    const today = toLocalDate(Date.now());
    const log = createFoodLogEdit('09040', 100, 'lunch', '2025-02-01');
    const text = await exportFile(
      { targets: [createLimitEdit(300, '2025-03-01')], records: [log] },
      /JSON/,
    );
    const app = await openImport({ targets: [createLimitEdit(250, today)] });
    await chooseFile(app, text);
    await saveImport();

    const schedule = createTargetSchedule(await app.readRecords('target'));
    const limits = ['2025-02-01', today].map(
      (date) => getStandingTargets(schedule, date)[0].dailyLimit,
    );
    expect(limits).toEqual([300, 250]);
  });

  test('of another person is pointed out', async () => {
    const text = await exportFile({ profile: { displayName: 'Leo', disorder: 'MSUD' } }, /JSON/);
    await chooseFile(await openImport(), text);

    expect(await screen.findByText('This is Leo’s file')).toBeOnTheScreen();
  });
});

test('shared foods reach another family without the profile or its entries', async () => {
  const text = await exportFile({ records: SAMPLE_ENTITY_EDITS }, /^Share my foods/);
  const app = await openImport();
  await chooseFile(app, text);
  await saveImport();

  expect(text).not.toMatch(/Mia|profileId|enteredBy|food_log/);
  expect((await app.readRecords('custom_food')).length).toBeGreaterThan(0);
});

test('Today offers the import on the day of setup, until it is dismissed', async () => {
  await launchApp(
    await createSignedInPhone({ targets: [createLimitEdit(300, toLocalDate(Date.now()))] }),
  );
  expect(await screen.findByText('Import your history')).toBeOnTheScreen();

  await pressControl('button', 'Not now');

  expect(screen.queryByText('Import your history')).toBeNull();
});
