import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { CsvRow } from '@/domain/documents/csv';
import { createTargetSchedule } from '@/domain/nutrition/targetSchedule';
import { toLocalDate } from '@/utils/dates';

import { createBooleanColumn, createTable, type ExportContext, sortByText } from './columns';

export function createProfileTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.profile, [
    [t('csv.name'), (profile) => profile.displayName],
    [t('csv.birthDate'), (profile) => profile.birthDate],
    [t('csv.disorder'), (profile) => t(`nutrition:disorders.${profile.disorder}`)],
    [t('sickDays:csv.subtype'), (profile) => context.wellbeing.formatSubtype(profile) ?? null],
    [t('csv.managedBy'), (profile) => t(`csv.relationships.${profile.relationship}`)],
  ]);
}

export function createTargetTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const targets = sortByText(records.target, (target) => target.effectiveFrom + target.nutrient);
  const { initialTargets } = createTargetSchedule(targets);
  return createTable(context, targets, [
    [t('csv.from'), (target) => target.effectiveFrom],
    [t('csv.nutrient'), (target) => t(`nutrition:nutrients.${target.nutrient}`)],
    [t('csv.kind'), (target) => t(`csv.targetKinds.${target.kind}`)],
    [t('csv.dailyAmount'), (target) => target.dailyLimit ?? t('csv.ended')],
    [t('csv.unit'), (target) => t(`nutrition:units.${NUTRIENT_UNITS[target.nutrient]}`)],
    createBooleanColumn(context, t('csv.includesFormula'), (target) => target.includesFormula),
    [t('csv.dailyMinimum'), (target) => target.dailyMinimum],
    createBooleanColumn(context, t('csv.coversEarlierDays'), (target) =>
      initialTargets.includes(target),
    ),
  ]);
}

export function createExchangeTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.exchange_unit, [
    [t('csv.nutrient'), (unit) => t(`nutrition:nutrients.${unit.nutrient}`)],
    [t('csv.exchangeSize'), (unit) => unit.milligrams],
  ]);
}

export function createDietSettingsTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.diet_settings, [
    [t('csv.dayLayout'), ({ dayLayout }) => dayLayout && t(`csv.dayLayouts.${dayLayout}`)],
    [t('csv.freeProtein'), ({ freeFoodRule: rule }) => rule?.maxProtein ?? null],
    [
      t('csv.freeProduceNutrient'),
      ({ freeFoodRule: rule }) =>
        rule?.maxProduce ? t(`nutrition:nutrients.${rule.maxProduce.aminoAcid}`) : null,
    ],
    [t('csv.freeProduce'), ({ freeFoodRule: rule }) => rule?.maxProduce?.milligrams ?? null],
    [t('csv.freeExceptions'), ({ freeFoodRule: rule }) => rule?.exceptions.join('; ') ?? null],
  ]);
}

export function createDiagnosisTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const diagnoses = sortByText(records.diagnosis, (diagnosis) => diagnosis.code);
  return createTable(context, diagnoses, [
    [t('csv.code'), (diagnosis) => diagnosis.code],
    [t('csv.diagnosis'), (diagnosis) => diagnosis.label],
    [t('csv.date'), (diagnosis) => diagnosis.diagnosedOn],
  ]);
}

export function createEmergencyPlanTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.emergency_plan, [
    [
      t('csv.contacts'),
      (plan) => plan.contacts.map(({ label, phone }) => `${label}: ${phone}`).join('; '),
    ],
    [t('csv.instructions'), (plan) => plan.instructions],
    [t('sickDays:csv.allergies'), (plan) => plan.allergies],
  ]);
}

/** An import has one row for each entity and each part of a long list. */
export function createImportTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.import_part, [
    [t('csv.date'), (part) => toLocalDate(part.importedAt)],
    [t('csv.file'), (part) => part.fileName],
    [t('csv.recordCount'), (part) => part.recordIds.length],
  ]);
}
