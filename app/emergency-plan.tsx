export { EmergencyPlanScreen as default } from '@/components/emergencyCard/EmergencyPlanScreen';
