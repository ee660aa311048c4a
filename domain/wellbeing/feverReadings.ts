import { isFever } from '@/domain/sickDays/checkIns';
import { POSSIBLE_RANGES, TEMPERATURE_UNITS } from '@/domain/sickDays/readings';

/** A number shortly after "temp", or before a degree sign, "deg", "C" or "F". */
const TEMPERATURE_READING =
  /\btemp\D{0,20}(\d{2,3}(?:[.,]\d)?)|\b(\d{2,3}(?:[.,]\d)?)\s*(?:[°º]|deg|[cf]\b)/gi;

/** Whether `text` quotes a fever, such as "temp 39.5". The number tells the two units apart. */
export function hasFeverReading(text: string): boolean {
  return [...text.matchAll(TEMPERATURE_READING)].some(([, afterWord, beforeUnit = '']) => {
    const value = Number((afterWord ?? beforeUnit).replace(',', '.'));
    return TEMPERATURE_UNITS.some(
      (unit) => isFever({ value, unit }) && value <= POSSIBLE_RANGES[unit].max,
    );
  });
}
