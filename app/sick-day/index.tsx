export { SickDayScreen as default } from '@/components/sickDays/SickDayScreen';
