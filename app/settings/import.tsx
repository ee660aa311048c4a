export { ImportScreen as default } from '@/components/dataImport/ImportScreen';
