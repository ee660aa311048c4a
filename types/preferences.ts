export type WeightUnit = 'g' | 'oz';
export type DistanceUnit = 'km' | 'mi';
/** `as_entered` follows the latest result; `molar` is µmol/L and `mass` is mg/dL. */
export type LabUnitPreference = 'as_entered' | 'molar' | 'mass';
/** `us` is pounds, ounces and inches. */
export type BodyUnits = 'metric' | 'us';
