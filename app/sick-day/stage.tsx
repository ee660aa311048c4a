export { StageScreen as default } from '@/components/sickDays/StageScreen';
