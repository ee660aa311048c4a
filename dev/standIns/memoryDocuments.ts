import type { DocumentKey, DocumentService } from '@/types/documents';

export interface StoredDocument extends DocumentKey {
  /** For a PDF, the HTML that a phone would print. */
  content: string;
}

/** Keeps documents in memory and passes each shared one to `onShare`. */
export function createMemoryDocuments(
  onShare: (document: StoredDocument) => void,
  pickFile: DocumentService['pickFile'] = async () => null,
): DocumentService {
  const documentsByPath = new Map<string, StoredDocument>();
  const getPath = ({ profileId, name, type }: DocumentKey) => `${profileId}/${name}.${type}`;

  async function saveDocument(key: DocumentKey, content: string): Promise<void> {
    documentsByPath.set(getPath(key), { ...key, content });
  }

  return {
    savePdf: saveDocument,
    saveText: saveDocument,
    async shareDocument(key) {
      const document = documentsByPath.get(getPath(key));
      if (document === undefined) throw new Error(`No document exists at ${getPath(key)}.`);
      onShare(document);
    },
    async deleteDocument(key) {
      documentsByPath.delete(getPath(key));
    },
    async deleteProfileDocuments(profileId) {
      for (const [path, document] of documentsByPath) {
        if (document.profileId === profileId) documentsByPath.delete(path);
      }
    },
    async deleteTemporaryDocuments() {
      for (const [path, document] of documentsByPath) {
        if (!document.isKept) documentsByPath.delete(path);
      }
    },
    deleteAllDocuments: async () => documentsByPath.clear(),
    pickFile,
  };
}
