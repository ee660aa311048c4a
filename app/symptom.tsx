export { SymptomScreen as default } from '@/components/wellbeing/SymptomScreen';
