import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/types/documents';

import { createMemoryDocuments, type StoredDocument } from './memoryDocuments';

/** The browser has no share sheet or PDF printer: sharing downloads, and a PDF stays HTML. */
function downloadDocument({ name, type, content }: StoredDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = type === 'pdf' ? `${name}.pdf.html` : `${name}.${type}`;
  link.click();
}

async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
}

export const browserDocuments = createMemoryDocuments(downloadDocument, pickFile);
