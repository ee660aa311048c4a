import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentKey, DocumentService, DocumentType } from '@/types/documents';

const ROOT_DIRECTORY_NAME = 'documents';

const SHARE_TYPES: Record<DocumentType, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

// iOS ignores the margins of a CSS @page rule and takes these, in points, instead.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// Paths are derived on every use because iOS moves the app's container on an update.
function getProfileDirectory(profileId: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, profileId);
}

function getFile({ profileId, name, type }: DocumentKey): File {
  return new File(getProfileDirectory(profileId), `${name}.${type}`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the file for `key`, with its directory created and any earlier version removed. */
function prepareFile(key: DocumentKey): File {
  getProfileDirectory(key.profileId).create({ intermediates: true, idempotent: true });
  const file = getFile(key);
  deleteIfPresent(file);
  return file;
}

export const documents: DocumentService = {
  async savePdf(key, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    await new File(uri).move(prepareFile(key));
  },
  async saveText(key, text) {
    prepareFile(key).write(text);
  },
  shareDocument: (key, dialogTitle) =>
    shareAsync(getFile(key).uri, { ...SHARE_TYPES[key.type], dialogTitle }),
  deleteDocument: async (key) => deleteIfPresent(getFile(key)),
  deleteProfileDocuments: async (profileId) => deleteIfPresent(getProfileDirectory(profileId)),
  deleteAllDocuments: async () =>
    deleteIfPresent(new Directory(Paths.document, ROOT_DIRECTORY_NAME)),
};
