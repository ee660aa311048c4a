import { type Html, html } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';
import { PRINT_COLORS } from '@/domain/documents/printStyles';
import { renderBlock, renderPagedTable } from '@/domain/documents/table';
import { renderItems, renderSection } from '@/domain/emergencyCard/cardMarkup';
import type { CardText } from '@/domain/emergencyCard/cardText';
import type { EmergencyPlanData } from '@/domain/emergencyCard/planForm';
import { listWarningSigns } from '@/domain/wellbeing/urgency';
import type { EntityData } from '@/types/records';
import { joinDetails } from '@/utils/text';

import {
  type DayRecords,
  type DaySheetRow,
  isPlannedBeforeStage,
  listDoseRows,
  listFoodRows,
} from './daySheet';

const { muted, sick } = PRINT_COLORS;

/** Rows are tall enough to write in. */
const DAY_SHEET_STYLES = `
body { font-size: 12px; line-height: 16px; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; margin-bottom: 8px; }
h2 { margin-bottom: 4px; font-size: 14px; line-height: 18px; }
.date { font-size: 18px; line-height: 28px; font-weight: 700; white-space: nowrap; }
.card { margin-bottom: 12px; }
.stage { border: 2px solid ${sick.text}; background: none; }
.form td { height: 27px; border: 1px solid ${muted}; padding-left: 6px; vertical-align: middle; }
.form th { border: 0; padding-left: 6px; }
.columns { display: flex; gap: 20px; margin-bottom: 8px; }
.columns section { flex: 1; min-width: 0; }
.columns td { padding-top: 4px; padding-bottom: 4px; }
`;

const BLANK_ROW: DaySheetRow = { when: '', name: '', amount: '' };
const BLANK_ROW_COUNT = 3;

interface DaySheet extends DayRecords {
  profile: EntityData['profile'];
  plan: EmergencyPlanData;
}

function renderForm(name: 'food' | 'doses', rows: readonly DaySheetRow[], { t }: CardText): Html {
  const table = {
    columns: [
      { label: t('daySheet:when'), width: 11 },
      { label: t('daySheet:what'), width: 36 },
      { label: t('daySheet:amount'), width: 22 },
      { label: t(`daySheet:${name}.answer`), width: 31 },
    ],
    rows: rows.map((row) => [
      row.when,
      { text: row.name, emphasis: 'strong' } as const,
      row.amount,
      '',
    ]),
  };
  return html`<div class="form">
    ${renderPagedTable(table, () => html`<h2>${t(`daySheet:${name}.title`)}</h2>`)}
  </div>`;
}

function renderHelp({ profile, plan }: DaySheet, text: CardText): Html {
  const { t, wellbeing } = text;
  const contacts = [
    { title: t('daySheet:family'), detail: '' },
    ...plan.contacts.map(({ label, phone }) => ({
      title: label || t('card.defaultContact'),
      detail: phone,
    })),
  ];
  const signs = listWarningSigns(profile.disorder).map(wellbeing.formatSymptom);
  return renderBlock(
    html`<div class="columns">
      ${renderSection(t('card.contacts'), renderItems(contacts, text))}
      ${renderSection(
        t('daySheet:signs.title'),
        html`<p class="strong">${signs.join(', ')}.</p>
          <p>${t('daySheet:signs.action')}</p>`,
      )}
    </div>`,
  );
}

/** One day on paper, for a school or a sitter without the app. It holds no labs or history. */
export function renderDaySheet(sheet: DaySheet, text: CardText): string {
  const { profile, plan, plans, period, date } = sheet;
  const stage = period?.stage;
  const hasOmittedPlans = plans.some((entry) => isPlannedBeforeStage(entry, period));
  const { t, format, wellbeing } = text;
  const name = profile.displayName;
  const disease = wellbeing.formatSubtype(profile) ?? t(`nutrition:disorders.${profile.disorder}`);
  const foodRows = [
    ...listFoodRows(sheet, text),
    ...Array<DaySheetRow>(BLANK_ROW_COUNT).fill(BLANK_ROW),
  ];
  const doseRows = listDoseRows(sheet, text);

  return renderPage({
    title: t('daySheet:title'),
    styles: DAY_SHEET_STYLES,
    body: html`<header>
        <div>
          <p class="overline">${t('daySheet:title')}</p>
          <h1>${name}</h1>
        </div>
        <p class="date">${format.formatDate(date, 'weekdayMedium')}</p>
      </header>
      <div class="card">
        <p class="strong">
          ${joinDetails([disease, plan.allergies && t('daySheet:allergies', { allergies: plan.allergies })])}
        </p>
        <p>${t('daySheet:introduction', { name })}</p>
      </div>
      ${
        stage &&
        html`<div class="card stage">
          <p class="strong">${t('sickDays:banner.title', { stage: stage.name })}</p>
          <p class="typed">${stage.instructions}</p>
          ${hasOmittedPlans && html`<p>${t('daySheet:omittedPlans')}</p>`}
        </div>`
      }
      ${renderHelp(sheet, text)} ${renderForm('food', foodRows, text)}
      ${doseRows.length > 0 && renderForm('doses', doseRows, text)}`,
  });
}
