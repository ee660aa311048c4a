export { LabSeriesScreen as default } from '@/components/labs/LabSeriesScreen';
