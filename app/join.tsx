export { JoinScreen as default } from '@/components/careTeam/JoinScreen';
