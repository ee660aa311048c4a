import { html } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';
import {
  CARD_PART_STYLES,
  renderCardHeader,
  renderCardSections,
  renderContacts,
  renderInstructions,
  renderItems,
  renderSection,
} from '@/domain/emergencyCard/cardMarkup';
import {
  type CardItem,
  type CardText,
  formatFeed,
  formatTarget,
} from '@/domain/emergencyCard/cardText';
import type { EmergencyCard } from '@/domain/emergencyCard/emergencyCard';
import type { TargetNutrient } from '@/types/records';
import { sumBy } from '@/utils/math';

import { type HospitalRecords, listLogLines } from './hospitalLog';
import { countTextLines, renderIntakeTable, renderLog } from './hospitalTables';
import { getRunningPeriod, type SickPeriod } from './periods';

const HOSPITAL_STYLES = `${CARD_PART_STYLES}
body { font-size: 10px; line-height: 13px; }
main { display: flex; gap: 20px; }
main > div { flex: 1; min-width: 0; }
.log td { padding-top: 0; padding-bottom: 0; }
.log td:first-child { width: 56px; white-space: nowrap; }
h3 { margin: 4px 0 1px; font-size: 10px; line-height: 13px; }
`;

/** The lines of one column on the shortest page, which is Letter on iOS. */
const COLUMN_LINE_COUNT = 58;
const SECTION_HEADING_LINE_COUNT = 3;
const COLUMN_CHARACTER_COUNT = 68;

interface HospitalPage {
  card: EmergencyCard;
  records: HospitalRecords;
  /** The amino acids whose intake is totalled. */
  limitedNutrients: readonly TargetNutrient[];
  now: number;
}

function countSectionLines(items: readonly CardItem[]): number {
  const countCellLines = (cell: string): number => countTextLines(cell, COLUMN_CHARACTER_COUNT / 2);
  const rowLineCount = sumBy(
    items,
    ({ title, detail }) => Math.max(countCellLines(title), countCellLines(detail)) + 0.25,
  );
  return SECTION_HEADING_LINE_COUNT + Math.max(1, rowLineCount);
}

function listStageItems({ stage, startDate, startTime }: SickPeriod, text: CardText): CardItem[] {
  const { t, format } = text;
  const time = t('sickDays:dateAndTime', {
    date: format.formatDate(startDate, 'weekdayShort'),
    time: format.formatTime(startTime),
  });
  return [
    { title: stage.name, detail: t('sickDays:hospital.since', { time }) },
    ...stage.targets.map((target) => formatTarget(target, text)),
    ...stage.feeds.map((feed) => formatFeed(feed, text)),
  ];
}

/** The card beside the last 48 hours. Instructions too long for the page follow it, never cut. */
export function renderHospitalDocument(page: HospitalPage, text: CardText): string {
  const { card, records, limitedNutrients, now } = page;
  const { t, format } = text;
  const title = t('sickDays:hospital.title');
  const period = getRunningPeriod(records.periods);
  const stageItems = period ? listStageItems(period, text) : [];
  const contactItems = card.contacts.map(({ label, phone }) => ({ title: label, detail: phone }));
  const cardLineCount = sumBy(
    [contactItems, stageItems, ...card.sections.map(({ items }) => items)],
    countSectionLines,
  );
  const instructionLineCount =
    SECTION_HEADING_LINE_COUNT + 1 + countTextLines(card.instructions, COLUMN_CHARACTER_COUNT);
  const fitsInstructions =
    card.instructions === '' || cardLineCount + instructionLineCount <= COLUMN_LINE_COUNT;
  const instructions = renderInstructions(card.instructions, text);
  const intakeTable = renderIntakeTable(records, limitedNutrients, now, text);
  const logLineCount = COLUMN_LINE_COUNT - 2 * SECTION_HEADING_LINE_COUNT - intakeTable.lineCount;

  return renderPage({
    title,
    styles: HOSPITAL_STYLES,
    body: html`${renderCardHeader(card, title)}
      <main>
        <div>
          ${renderContacts(card.contacts, text)}
          ${fitsInstructions ? instructions : renderSection(t('card.instructions'), html`<p class="alert">${t('sickDays:hospital.instructionsFollow')}</p>`)}
          ${period && renderSection(t('sickDays:hospital.stage'), renderItems(stageItems, text))}
          ${renderCardSections(card, text)}
        </div>
        <div>
          ${renderSection(t('sickDays:hospital.intake'), intakeTable.markup)}
          ${renderSection(t('sickDays:hospital.log'), renderLog(listLogLines(records, now, text), logLineCount, text))}
        </div>
      </main>
      <small class="muted">${t('card.madeOn', { date: format.formatInstant(now) })}</small>
      ${!fitsInstructions && html`<div class="new-page">${instructions}</div>`}`,
  });
}
