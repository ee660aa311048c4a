import type { EmergencyPlanData } from '@/domain/emergencyCard/planForm';
import { useRecords } from '@/hooks/useRecords';

const EMPTY_PLAN: EmergencyPlanData = { contacts: [], instructions: '', allergies: '' };

/** A profile has at most one plan, because its ID derives from the profile's. */
export function useEmergencyPlan(): EmergencyPlanData {
  return useRecords('emergency_plan')[0] ?? EMPTY_PLAN;
}
