import { API_LIMITS } from '@/types/apiLimits';

/** Half of what a label may round to 0. */
export const TRACE_PROTEIN_GRAMS = API_LIMITS.labelRoundedProteinGrams / 2;
