export { CareTeamScreen as default } from '@/components/careTeam/CareTeamScreen';
