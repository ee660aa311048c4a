export { LabResultScreen as default } from '@/components/labs/LabResultScreen';
