import { createMemoryDocuments } from './memoryDocuments';

/** The browser has no share sheet or PDF printer: sharing downloads, and a PDF stays HTML. */
export const browserDocuments = createMemoryDocuments(({ name, type, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = type === 'pdf' ? `${name}.pdf.html` : `${name}.${type}`;
  link.click();
});
