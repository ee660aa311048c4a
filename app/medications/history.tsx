export { DoseHistoryScreen as default } from '@/components/medications/DoseHistoryScreen';
