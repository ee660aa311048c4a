export { LabFormScreen as default } from '@/components/labs/LabFormScreen';
