export { MedicationScreen as default } from '@/components/medications/MedicationScreen';
