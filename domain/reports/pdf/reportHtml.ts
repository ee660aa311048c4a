import { type Html, html } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';
import { renderBlock, renderPagedTable } from '@/domain/documents/table';

import type { Report } from '../report';
import type { ReportText } from '../reportText';
import type { ReportSection } from '../reportTypes';
import { listActivityParts } from './activitySection';
import { listDietRecordParts } from './dietRecord';
import { listDietParts } from './dietSection';
import { listGrowthParts } from './growthSection';
import { listLabParts } from './labSection';
import { listMedicationParts } from './medicationSection';
import type { ReportPart } from './reportPart';
import { REPORT_STYLES } from './reportStyles';
import { listSickDayParts } from './sickDaySection';
import { renderSummary } from './summaryPage';
import { listWellbeingParts } from './wellbeingSection';

function listParts(section: ReportSection, report: Report, text: ReportText): ReportPart[] | null {
  switch (section) {
    case 'diet':
      return report.diet && listDietParts(report.diet, report, text);
    case 'growth':
      return report.growth && listGrowthParts(report.growth, text);
    case 'sickDays':
      return report.sickDays && listSickDayParts(report.sickDays, report.profile.disorder, text);
    case 'labs':
      return report.labs && listLabParts(report.labs, text);
    case 'medications':
      return report.medications && listMedicationParts(report.medications, text);
    case 'wellbeing':
      return report.wellbeing && listWellbeingParts(report.wellbeing, text);
    case 'activity':
      return report.activity && listActivityParts(report.activity, text);
  }
}

/**
 * `sectionHeading` goes inside the part's first block, so that no page ends on it. Any block can
 * start a page and WebKit prints no running header, so each block names the patient.
 */
function renderPart(
  part: ReportPart,
  sectionHeading: Html | null,
  patientLabel: Html,
  { t }: ReportText,
): Html[] {
  const { title, note } = part;
  const heading = html`${sectionHeading}
    <div class="spread">
      <h3>${title}</h3>
      ${!sectionHeading && patientLabel}
    </div>
    ${note && html`<p class="note">${note}</p>`}`;
  if ('content' in part) return [renderBlock([heading, part.content])];
  const continuedHeading = html`<div class="spread">
    <h3>${title} <span class="muted">${t('continued')}</span></h3>
    ${patientLabel}
  </div>`;
  return renderPagedTable(part.table, (blockIndex) =>
    blockIndex === 0 ? heading : continuedHeading,
  );
}

function renderSection(
  title: string,
  allParts: ReportPart[] | null,
  report: Report,
  text: ReportText,
): Html {
  const patientLabel = html`<span class="patient muted clipped"
    >${report.profile.displayName}</span
  >`;
  const heading = html`<h2 class="spread">
    <span>${title}</span>
    ${patientLabel}
  </h2>`;
  const parts = (allParts ?? []).filter((part) => 'content' in part || part.table.rows.length > 0);
  if (parts.length === 0)
    return renderBlock(
      html`${heading}
        <p>${text.t('noEntries')}</p>`,
    );
  return html`${parts.map((part, index) => renderPart(part, index === 0 ? heading : null, patientLabel, text))}`;
}

/** The document that `DocumentService.savePdf` prints. */
export function renderReportHtml(report: Report, text: ReportText): string {
  const sections = report.sections.map((section) =>
    renderSection(
      text.t(`sections.${section}.title`),
      listParts(section, report, text),
      report,
      text,
    ),
  );
  // It can be the longest part by far, so it comes last.
  const dietRecord =
    report.hasDietRecord &&
    report.diet &&
    renderSection(text.t('diet.recordTitle'), listDietRecordParts(report.diet, text), report, text);
  return renderPage({
    title: `${report.profile.displayName} · ${text.t('documentTitle')}`,
    styles: REPORT_STYLES,
    body: html`${renderSummary(report, text)}
      <main class="new-page">${sections}${dietRecord}</main>`,
  });
}
