export type DocumentType = 'pdf' | 'csv' | 'json';

/** The profile is part of a document's identity, so that losing access deletes its files. */
export interface DocumentKey {
  profileId: string;
  /** Without an extension. The recipient sees it. */
  name: string;
  type: DocumentType;
}

/** Files that the app writes on the phone and hands to the share sheet. */
export interface DocumentService {
  savePdf(key: DocumentKey, html: string): Promise<void>;
  saveText(key: DocumentKey, text: string): Promise<void>;
  shareDocument(key: DocumentKey, dialogTitle: string): Promise<void>;
  deleteDocument(key: DocumentKey): Promise<void>;
  deleteProfileDocuments(profileId: string): Promise<void>;
  deleteAllDocuments(): Promise<void>;
}
