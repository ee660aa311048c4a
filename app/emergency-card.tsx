export { EmergencyCardScreen as default } from '@/components/emergencyCard/EmergencyCardScreen';
