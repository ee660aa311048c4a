import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentKey, DocumentService, DocumentType } from '@/types/documents';

const ROOT_DIRECTORY_NAME = 'documents';

const SHARE_TYPES: Record<DocumentType, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

// iOS ignores the margins of a CSS @page rule and takes these, in points, instead.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// Without it, Android scales the page with the system's font size.
const ANDROID_TEXT_ZOOM_PERCENT = 100;

/** Where expo-document-picker copies a picked file, under the cache. */
const PICKED_FILES_DIRECTORY_NAME = 'DocumentPicker';

// Paths are derived on every use because iOS moves the app's container on an update.
function getRootDirectory(isKept: boolean): Directory {
  return new Directory(isKept ? Paths.document : Paths.cache, ROOT_DIRECTORY_NAME);
}

function getProfileDirectory(profileId: string, isKept = false): Directory {
  return new Directory(getRootDirectory(isKept), profileId);
}

function getFile({ profileId, name, type, isKept }: DocumentKey): File {
  return new File(getProfileDirectory(profileId, isKept), `${name}.${type}`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns the file for `key`, with its directory created and any earlier version removed. */
function prepareFile(key: DocumentKey): File {
  getProfileDirectory(key.profileId, key.isKept).create({ intermediates: true, idempotent: true });
  const file = getFile(key);
  deleteIfPresent(file);
  return file;
}

async function deleteTemporaryDocuments(): Promise<void> {
  deleteIfPresent(getRootDirectory(false));
  deleteIfPresent(new Directory(Paths.cache, PICKED_FILES_DIRECTORY_NAME));
}

export const documents: DocumentService = {
  async savePdf(key, html) {
    // In Expo Go on Android the printed file is outside the app's scope, so it cannot be moved.
    const { uri, base64 } = await printToFileAsync({
      html,
      base64: true,
      margins: IOS_PAGE_MARGINS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    });
    if (base64 === undefined) throw new Error('printToFileAsync returned no base64 content.');
    prepareFile(key).write(base64, { encoding: 'base64' });
    deleteIfPresent(new File(uri));
  },
  async saveText(key, text) {
    prepareFile(key).write(text);
  },
  shareDocument: (key, dialogTitle) =>
    shareAsync(getFile(key).uri, { ...SHARE_TYPES[key.type], dialogTitle }),
  deleteDocument: async (key) => deleteIfPresent(getFile(key)),
  async deleteProfileDocuments(profileId) {
    deleteIfPresent(getProfileDirectory(profileId, true));
    deleteIfPresent(getProfileDirectory(profileId, false));
  },
  deleteTemporaryDocuments,
  async deleteAllDocuments() {
    deleteIfPresent(getRootDirectory(true));
    await deleteTemporaryDocuments();
  },
  async pickFile() {
    // Any type: Android's file providers give CSV and JSON files many different MIME types. Its
    // content URIs are readable as they are, and Expo Go's copy would be outside the app's scope.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readText: () => file.text() };
  },
};
