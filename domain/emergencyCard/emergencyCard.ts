import { sortDiagnoses } from '@/domain/diagnoses/diagnosisOrder';
import type { FeedCourse } from '@/domain/formula/types';
import type { LabSeries } from '@/domain/labs/labSeries';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { MedicationHistory, Occurrence } from '@/domain/medications/types';
import type { ActiveTarget } from '@/domain/nutrition/targets';
import type { Diagnosis, EntityData, GrowthMeasurement } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { getAge } from './age';
import { type CardItem, type CardText, formatTarget } from './cardText';
import type { EmergencyContact, EmergencyPlanData } from './planForm';

/** The disorder's own analytes come first, and no disorder monitors more. */
const MAX_LEVEL_COUNT = 5;

export interface CardSection {
  name: 'medications' | 'diet' | 'levels' | 'diagnoses';
  items: CardItem[];
}

/** The text of the card, which the screen and the PDFs all show. */
export interface EmergencyCard {
  name: string;
  age: string;
  /** The subtype if there is one, and otherwise the disorder. */
  disease: string;
  /** The group that `disease` belongs to. */
  diseaseGroup: string;
  /** Weight and allergies. */
  facts: CardItem[];
  contacts: EmergencyContact[];
  instructions: string;
  sections: CardSection[];
  /** The formatted date on which the age, the diet and the medications hold. */
  date: string;
}

/** Undefined means withheld from this user, so the card does not say that there is none. */
interface CardRecords {
  profile: EntityData['profile'];
  plan: EmergencyPlanData;
  histories: readonly MedicationHistory[];
  standingTargets: readonly ActiveTarget[];
  feedCourses: readonly FeedCourse[];
  weight: GrowthMeasurement | null | undefined;
  labSeries: readonly LabSeries[] | undefined;
  diagnoses: readonly Diagnosis[] | undefined;
}

function listFacts({ weight, plan }: CardRecords, { t, format, growth }: CardText): CardItem[] {
  const allergies = { title: t('card.allergies'), detail: plan.allergies || t('card.notRecorded') };
  if (weight === undefined) return [allergies];
  const detail = weight
    ? joinDetails([growth.formatMeasurement(weight), format.formatDate(weight.measuredOn)])
    : t('card.notRecorded');
  return [{ title: t('card.weight'), detail }, allergies];
}

function listUsualFeeds(
  courses: readonly FeedCourse[],
  moment: Occurrence,
  { nutrients, medications }: CardText,
): CardItem[] {
  return courses.flatMap(({ isStanding, prescriptions }) => {
    const status = getPrescriptionStatus(prescriptions, moment);
    if (!isStanding || status?.phase !== 'active') return [];
    const { portion, schedule } = status.current;
    return [
      {
        title: portion.snapshot.name,
        detail: medications.formatTerms(nutrients.formatPortion(portion), schedule),
      },
    ];
  });
}

function listSections(records: CardRecords, moment: Occurrence, text: CardText): CardSection[] {
  const { format, labs, medications } = text;
  const sections: { name: CardSection['name']; items: CardItem[] | undefined }[] = [
    {
      name: 'medications',
      items: records.histories.flatMap(({ medication, prescriptions }) => {
        const status = getPrescriptionStatus(prescriptions, moment);
        if (status?.phase !== 'active') return [];
        return [{ title: medication.name, detail: medications.formatPrescription(status.current) }];
      }),
    },
    {
      name: 'diet',
      items: [
        ...records.standingTargets.map((target) => formatTarget(target, text)),
        ...listUsualFeeds(records.feedCourses, moment, text),
      ],
    },
    {
      name: 'levels',
      items: records.labSeries?.slice(0, MAX_LEVEL_COUNT).map(({ analyte, latest }) => ({
        title: labs.formatAnalyte(analyte),
        detail: joinDetails([
          labs.formatMeasurement(latest.result),
          format.formatDate(latest.date),
        ]),
      })),
    },
    {
      name: 'diagnoses',
      items:
        records.diagnoses &&
        sortDiagnoses(records.diagnoses).map(({ label, code }) => ({ title: label, detail: code })),
    },
  ];
  return sections.flatMap(({ name, items }) => (items ? [{ name, items }] : []));
}

/** Lists the prescriptions in force at `moment`: none that is stopped or starts later. */
export function buildEmergencyCard(
  records: CardRecords,
  moment: Occurrence,
  text: CardText,
): EmergencyCard {
  const { profile, plan } = records;
  const { t, format, wellbeing } = text;
  const { unit, count } = getAge(profile.birthDate, moment.date);
  const disorder = t(`nutrition:disorders.${profile.disorder}`);
  const subtype = wellbeing.formatSubtype(profile);
  return {
    name: profile.displayName,
    age: t('card.ageAndBirthDate', {
      age: t(`card.age.${unit}`, { count }),
      date: format.formatDate(profile.birthDate),
    }),
    disease: subtype ?? disorder,
    diseaseGroup: joinDetails([t('card.disorder'), subtype && disorder]),
    facts: listFacts(records, text),
    contacts: plan.contacts,
    instructions: plan.instructions,
    sections: listSections(records, moment, text),
    date: format.formatDate(moment.date),
  };
}
