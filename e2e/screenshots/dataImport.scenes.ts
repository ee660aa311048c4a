import { CRONOMETER_FILE } from '../../__tests__/support/importFiles';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/importFiles';
import { captureScreen } from './captureScreen';

const DIARY = `Mia’s food diary
Date,What she ate,Amount,Protein (g),Phe
3/4/25,Banana,100 g,1.1,49
,Low-protein pasta with tomato sauce,1 cup,0.8,
4/4/25,Sweet potato,80 g,1.6,91
4/4/25,Total,,3.5,140
5/4/25,Carrot sticks,a handful,0.4,lots`;

test('importing a spreadsheet', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/settings/import' });
  await expect(page.getByText('Bring your history')).toBeVisible();
  await captureScreen(page, 'import-start');

  await chooseImportFile(page, 'Food diary 2025.csv', DIARY);
  await page.getByRole('radio', { name: 'Food diary' }).click();
  await page.getByRole('button', { name: /^What she ate/ }).click();
  await captureScreen(page, 'import-column-sheet');
  await page.getByRole('radio', { name: 'Food name' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await captureScreen(page, 'import-columns', { height: 1300 });

  await page.getByRole('radio', { name: 'Apr 3, 2025' }).click();
  await page.getByRole('radio', { name: 'mg', exact: true }).click();
  await page.getByRole('switch', { name: /without a date/ }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('Will be added')).toBeVisible();
  await captureScreen(page, 'import-preview', { height: 1150 });

  await page.getByRole('button', { name: 'Add 3 records' }).click();
  await page.getByRole('button', { name: /^Undo the import/ }).click();
  await captureScreen(page, 'import-undo');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseImportFile(page, 'Diary.xlsx', 'PK');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'import-refused');
});

test('reading a long file', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/settings/import' });
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await chooseImportFile(page, 'servings.csv', DIARY);
  await expect(page.getByRole('progressbar', { name: /Reading/ })).toBeVisible();
  await captureScreen(page, 'import-reading');
});

test('saving an import', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner, { path: '/settings/import' });
  await chooseImportFile(page, 'servings.csv', CRONOMETER_FILE);
  const saveButton = page.getByRole('button', { name: /^Add \d+ records$/ });
  await expect(saveButton).toBeVisible();
  // Drops the timer that precedes the first batch.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = ((callback: () => void, delay?: number) => {
      if (delay !== 0 || !String(callback).includes('native code'))
        return setTimeout(callback, delay);
      window.setTimeout = setTimeout;
      return 0;
    }) as typeof setTimeout;
  });
  await saveButton.click();
  await expect(page.getByRole('progressbar', { name: /Adding/ })).toBeVisible();
  await captureScreen(page, 'import-saving');
});
