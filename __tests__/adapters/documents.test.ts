import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '@/adapters/documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvKey = { profileId: 'first', name: 'Report', type: 'csv' };
const pdfKey = { ...csvKey, type: 'pdf' };
const otherProfileKey = { ...csvKey, profileId: 'second' };

async function getSharedFile(key) {
  await documents.shareDocument(key, 'Share');
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => documents.deleteAllDocuments());

test('shares the latest text saved under a key', async () => {
  await documents.saveText(csvKey, 'old');
  await documents.saveText(csvKey, 'new');

  expect(await (await getSharedFile(csvKey)).text()).toBe('new');
});

test('moves a printed PDF out of the cache', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await documents.savePdf(pdfKey, '<p>Report</p>');

  expect(await (await getSharedFile(pdfKey)).text()).toBe('%PDF');
  expect(printedFile.exists).toBe(false);
});

test('tells the share sheet the file type', async () => {
  await documents.shareDocument(pdfKey, 'Share');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/Report\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Share',
  });
});

test("deletes one profile's documents and keeps another's", async () => {
  await documents.saveText(csvKey, 'first');
  await documents.saveText(otherProfileKey, 'second');

  await documents.deleteProfileDocuments('first');

  expect((await getSharedFile(csvKey)).exists).toBe(false);
  expect((await getSharedFile(otherProfileKey)).exists).toBe(true);
});

test('deleting a missing document succeeds', async () => {
  await expect(documents.deleteDocument(csvKey)).resolves.toBeUndefined();
});
