export type DocumentType = 'pdf' | 'csv' | 'json';

/** The profile is part of a document's identity, so that losing access deletes its files. */
export interface DocumentKey {
  profileId: string;
  /** Without an extension. The recipient sees it. */
  name: string;
  type: DocumentType;
  /** True for a file that the app lists. Any other is deleted at the next launch. */
  isKept?: boolean;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes it as UTF-8. */
  readText(): Promise<string>;
}

/** Files that the app hands to the share sheet, and files that the user hands to the app. */
export interface DocumentService {
  savePdf(key: DocumentKey, html: string): Promise<void>;
  saveText(key: DocumentKey, text: string): Promise<void>;
  shareDocument(key: DocumentKey, dialogTitle: string): Promise<void>;
  deleteDocument(key: DocumentKey): Promise<void>;
  deleteProfileDocuments(profileId: string): Promise<void>;
  deleteTemporaryDocuments(): Promise<void>;
  deleteAllDocuments(): Promise<void>;
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
