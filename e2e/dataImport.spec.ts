import { readFileSync } from 'node:fs';

import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { expect, test } from './support/fixtures';
import { chooseImportFile } from './support/importFiles';

const DAY = getDateDaysAgo(40);
const FILES = [
  [
    'food_log',
    3,
    `Date;Food;Amount;Protein (g);Phe (mg);Incomplete\n${DAY};Äpfel;80,5 g;0,2;9;yes\n${DAY};Soup;1 cup;;;`,
  ],
  ['lab_result', 2, `Date,Phe (µmol/L),Tyr (µmol/L)\n${DAY},310,<20`],
  ['growth_measurement', 1, `Date,Weight\n${DAY},44 lb 3 oz`],
  ['custom_food', 2, 'Food,Protein per 100 g,Phe (mg/100 g)\nBread,0,\nPasta,,14'],
];

async function importFile(page, name, text) {
  await chooseImportFile(page, name, text);
  if (name.endsWith('.csv')) await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: /^Add [\d,]+ records?$/ }).click();
  await expect(page.getByRole('button', { name: `Undo the import of ${name}` })).toBeVisible();
}

async function countRecords(account, profileId, entity) {
  await account.syncRecords();
  return (await account.stores.session.getSession().readRecords(profileId, entity)).length;
}

test('the server accepts every kind of table, and a second phone can undo one', async ({
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily();
  const page = await openPhone(owner, { path: '/settings/import' });
  for (const [entity, recordCount, text] of FILES) {
    await importFile(page, `${entity}.csv`, text);
    await expect.poll(() => countRecords(owner, profileId, entity)).toBe(recordCount);
  }

  const secondPage = await openPhone(owner, { path: '/settings/import' });
  await secondPage.getByRole('button', { name: 'Undo the import of food_log.csv' }).click();
  await secondPage.getByRole('button', { name: 'Undo import' }).click();

  await expect.poll(() => countRecords(owner, profileId, 'food_log')).toBe(0);
});

test('an export of the first release is imported whole', async ({ createFamily, openPhone }) => {
  const text = readFileSync('__tests__/fixtures/exportFormat1.json', 'utf8');
  const { owner, profileId } = await createFamily({ targets: [] });
  await importFile(await openPhone(owner, { path: '/settings/import' }), 'Mia.json', text);

  for (const [entity, records] of Object.entries(JSON.parse(text).records)) {
    await expect.poll(() => countRecords(owner, profileId, entity), entity).toBe(records.length);
  }
});
