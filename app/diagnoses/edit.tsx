export { DiagnosisFormScreen as default } from '@/components/diagnoses/DiagnosisFormScreen';
