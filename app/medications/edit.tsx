export { MedicationFormScreen as default } from '@/components/medications/MedicationFormScreen';
