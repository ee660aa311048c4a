import { createCsvChunks, type CsvRow } from '@/domain/documents/csv';
import type { EntityName } from '@/types/records';

import type { ExportContext } from './columns';
import {
  createBreastfeedTable,
  createCustomFoodTable,
  createCustomServingTable,
  createFoodLogTable,
  createFoodMarkerTable,
  createSavedMealTable,
  createTypedValueTable,
} from './foodTables';
import { createFormulaPlanTable, createSkippedFeedTable, createSupplyTable } from './formulaTables';
import {
  createDeviceTable,
  createLabTable,
  createMoodTable,
  createSymptomTable,
} from './healthTables';
import {
  createDoseTable,
  createMedicationTable,
  createPrescriptionTable,
} from './medicationTables';
import { createPlannedEntryTable, createSkippedPlanTable } from './planTables';
import {
  createGrowthReferenceTable,
  createGrowthTable,
  createPendingSampleTable,
  createSampleScheduleTable,
} from './monitoringTables';
import {
  createDiagnosisTable,
  createDietSettingsTable,
  createEmergencyPlanTable,
  createExchangeTable,
  createImportTable,
  createProfileTable,
  createTargetTable,
} from './profileTables';
import { createCheckInTable, createSickDayEventTable, createStageTable } from './sickDayTables';

/** In file order. A new entity is a type error until it has a table. */
const TABLE_BUILDERS: Record<EntityName, (context: ExportContext) => Iterable<CsvRow>> = {
  profile: createProfileTable,
  target: createTargetTable,
  exchange_unit: createExchangeTable,
  diagnosis: createDiagnosisTable,
  emergency_plan: createEmergencyPlanTable,
  lab_result: createLabTable,
  pending_sample: createPendingSampleTable,
  sample_schedule: createSampleScheduleTable,
  growth_measurement: createGrowthTable,
  growth_reference: createGrowthReferenceTable,
  medication: createMedicationTable,
  prescription: createPrescriptionTable,
  med_dose: createDoseTable,
  formula_plan: createFormulaPlanTable,
  skipped_feed: createSkippedFeedTable,
  supply: createSupplyTable,
  mood_entry: createMoodTable,
  symptom_entry: createSymptomTable,
  sick_day_stage: createStageTable,
  sick_day_event: createSickDayEventTable,
  check_in: createCheckInTable,
  device_sample: createDeviceTable,
  custom_food: createCustomFoodTable,
  saved_meal: createSavedMealTable,
  custom_serving: createCustomServingTable,
  typed_value: createTypedValueTable,
  breastfeed: createBreastfeedTable,
  favorite_food: (context) => createFoodMarkerTable(context, context.records.favorite_food),
  uncounted_food: (context) => createFoodMarkerTable(context, context.records.uncounted_food),
  counted_food: (context) => createFoodMarkerTable(context, context.records.counted_food),
  diet_settings: createDietSettingsTable,
  planned_entry: createPlannedEntryTable,
  skipped_plan: createSkippedPlanTable,
  import_part: createImportTable,
  food_log: createFoodLogTable,
};

export const TABLE_ENTITIES = Object.keys(TABLE_BUILDERS) as EntityName[];

/** The one definition of an entity's table, for the export and the report. */
export function createEntityTable(context: ExportContext, entity: EntityName): Iterable<CsvRow> {
  return TABLE_BUILDERS[entity](context);
}

/** One header row and its records, for sorting and charting. */
export function createTableCsv(context: ExportContext, entity: EntityName): Iterable<string> {
  return createCsvChunks(createEntityTable(context, entity), context.format.decimalSeparator);
}

function* createTitledTables(context: ExportContext): Iterable<CsvRow> {
  for (const entity of TABLE_ENTITIES) {
    if (context.records[entity].length === 0) continue;
    yield [context.t(`export.tables.${entity}`)];
    yield* createEntityTable(context, entity);
    yield [];
  }
}

/** Every table that has records, each under its title. The share sheet takes only one file. */
export function createCompleteCsv(context: ExportContext): Iterable<string> {
  return createCsvChunks(createTitledTables(context), context.format.decimalSeparator);
}
