import { type Html, html } from '@/domain/documents/html';
import { formatWeightBasis } from '@/domain/growth/perKgText';
import { clamp } from '@/utils/math';

import type { Report } from '../report';
import { getSpanDayCount } from '../reportForm';
import type { ReportText } from '../reportText';
import { renderChart, renderLegendItem } from './chartSvg';
import { renderLabChart } from './labSection';
import { countPanelRows, renderPanels } from './summaryPanels';
import { renderTiles } from './summaryTiles';

/** A longer name is set smaller, so that it is never cut and the summary stays on one page. */
const MAX_LARGE_NAME_LENGTH = 26;
/** In CSS pixels. The charts give up height as the tables under them gain rows. */
const CHART_HEIGHT = { max: 160, min: 68, withoutRows: 220, perRow: 10 };

function renderHeader({ profile, span, today }: Report, text: ReportText): Html {
  const { t, format } = text;
  const { displayName, birthDate, disorder } = profile;
  const birth = t('summary.bornWithAge', {
    date: format.formatDate(birthDate),
    age: text.growth.formatAge(birthDate, today),
  });
  const dayCount = t('dayCount', { count: getSpanDayCount(span) });
  return html`<header class="spread">
    <div>
      <p class="overline">${t('common:appName')} · ${t('documentTitle')}</p>
      <h1 class="${displayName.length > MAX_LARGE_NAME_LENGTH && 'long'}">${displayName}</h1>
      <p>
        <span class="strong"
          >${text.wellbeing.formatSubtype(profile) ?? t(`nutrition:disorders.${disorder}`)}</span
        >
        · ${birth}
      </p>
    </div>
    <aside>
      <p class="period strong">${text.formatSpan(span)}</p>
      <p class="muted">${dayCount} · ${t('created', { date: format.formatDate(today) })}</p>
    </aside>
  </header>`;
}

function renderChartPanel(title: string, unit: string, legend: Html[], chart: Html): Html {
  return html`<div>
    <div class="spread">
      <h3 class="clipped">${title} <span class="muted">${unit}</span></h3>
      <p style="flex: none">${legend}</p>
    </div>
    ${chart}
  </div>`;
}

function renderCharts(report: Report, text: ReportText): Html {
  const { t, format } = text;
  const { diet, span, sickSpans, changes } = report;
  const level = report.labs?.principal;
  const marks = { ...span, sickSpans, changeDates: [...new Set(changes.map(({ date }) => date))] };
  const markLegend = [
    ...(sickSpans.length > 0 ? [renderLegendItem('sick', t('trends:legend.sick'))] : []),
    ...(changes.length > 0 ? [renderLegendItem('change', t('trends:legend.change'))] : []),
  ];
  const { max, min, withoutRows, perRow } = CHART_HEIGHT;
  const height = clamp(withoutRows - perRow * countPanelRows(report), min, max);

  const targetKind = diet?.primary.latestTarget?.kind;
  const intakeChart =
    diet &&
    renderChartPanel(
      t('summary.intakeChart', { nutrient: text.getIntakeName(diet.primary) }),
      t('summary.perDay', { unit: text.nutrients.getUnit(diet.primary.nutrient) }),
      [
        ...(targetKind ? [renderLegendItem('target', t(`legend.${targetKind}`))] : []),
        ...(targetKind === 'limit' ? [renderLegendItem('outside', t('legend.over'))] : []),
        ...(diet.primary.summary.belowRangeDayCount > 0
          ? [renderLegendItem('short', t('dayNotes.belowRange'))]
          : []),
        renderLegendItem('partial', t('legend.incomplete')),
        ...(level ? [renderLegendItem('gap', t('dayNotes.notLogged'))] : markLegend),
      ],
      renderChart({ ...diet.primary.chart, ...marks }, { height, format }),
    );
  const labChart =
    level &&
    renderChartPanel(
      t('trends:labs.title', { analyte: text.labs.formatAnalyte(level.analyte) }),
      level.unit,
      level.readings.some((reading) => reading.status !== 'no_range')
        ? [
            renderLegendItem('band', t('legend.range')),
            renderLegendItem('outside', t('legend.outside')),
            ...markLegend,
          ]
        : markLegend,
      renderLabChart(level, marks, height, text),
    );
  return html`${labChart}${intakeChart}`;
}

function renderFootnote({ diet, growth, span, today }: Report, text: ReportText): Html {
  const { t, format, translateGrowth } = text;
  const sentences = [
    t('summary.source'),
    diet && t('summary.dietKey'),
    diet && span.to === today && t('summary.todayExcluded'),
    growth && formatWeightBasis(growth.perKg, format, text.growth, translateGrowth),
  ];
  return html`<p class="note">${sentences.filter(Boolean).join(' ')}</p>`;
}

export function renderSummary(report: Report, text: ReportText): Html {
  return html`<section class="summary">
    ${renderHeader(report, text)}
    ${report.isStale && html`<p class="alert">${text.t('staleWarning')}</p>`}
    ${renderTiles(report, text)} ${renderCharts(report, text)} ${renderPanels(report, text)}
    ${renderFootnote(report, text)}
  </section>`;
}
