export { CheckInScreen as default } from '@/components/sickDays/CheckInScreen';
