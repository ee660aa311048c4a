import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '@/adapters/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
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

test('saves a printed PDF and deletes the printer’s copy', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, base64: btoa('%PDF') });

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

test('prints at the same size under any system font size', async () => {
  printToFileAsync.mockResolvedValue({ uri: new File(Paths.cache, 'gone.pdf').uri, base64: '' });

  await documents.savePdf(pdfKey, '<p>Report</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('an export is written to the cache, which no backup includes', async () => {
  expect((await getSharedFile(csvKey)).uri).toContain(Paths.cache.uri);
});

test('deleting temporary documents leaves a kept one', async () => {
  const keptKey = { ...csvKey, isKept: true };
  await documents.saveText(csvKey, 'export');
  await documents.saveText(keptKey, 'report');

  await documents.deleteTemporaryDocuments();

  expect((await getSharedFile(csvKey)).exists).toBe(false);
  expect(await (await getSharedFile(keptKey)).text()).toBe('report');
});

test('reads a picked file as text', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write('Datum;Phe');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'Werte.csv', size: 9 }] });

  const { name, byteCount, readText } = await documents.pickFile();

  expect([name, byteCount, await readText()]).toEqual(['Werte.csv', 9, 'Datum;Phe']);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickFile()).toBeNull();
});
