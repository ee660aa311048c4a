import { type Html, html } from '@/domain/documents/html';
import { getAgeInYears } from '@/utils/dates';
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
const CHART_HEIGHT = { max: 160, min: 72, withoutRows: 220, perRow: 10 };

function renderHeader({ profile, span, today }: Report, text: ReportText): Html {
  const { t, format } = text;
  const { displayName, birthDate, disorder } = profile;
  const age = getAgeInYears(birthDate, today);
  const birth = t(age < 1 ? 'summary.born' : 'summary.bornWithAge', {
    date: format.formatDate(birthDate),
    age,
  });
  const dayCount = t('dayCount', { count: getSpanDayCount(span) });
  return html`<header class="spread">
    <div>
      <p class="overline">${t('common:appName')} · ${t('documentTitle')}</p>
      <h1 class="${displayName.length > MAX_LARGE_NAME_LENGTH && 'long'}">${displayName}</h1>
      <p><span class="strong">${t(`nutrition:disorders.${disorder}`)}</span> · ${birth}</p>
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
  const { diet, labs, span } = report;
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
        renderLegendItem('partial', t('legend.incomplete')),
        renderLegendItem('gap', t('dayNotes.notLogged')),
      ],
      renderChart(diet.primary.chart, { height, format }),
    );
  const labChart =
    labs &&
    renderChartPanel(
      t('trends:labs.title', { analyte: text.labs.formatAnalyte(labs.principal.analyte) }),
      labs.principal.unit,
      labs.principal.readings.some((reading) => reading.status !== 'no_range')
        ? [
            renderLegendItem('band', t('legend.range')),
            renderLegendItem('outside', t('legend.outside')),
          ]
        : [],
      renderLabChart(labs.principal, span, height, text),
    );
  return html`${intakeChart}${labChart}`;
}

function renderFootnote({ diet, span, today }: Report, { t }: ReportText): Html {
  const sentences = [
    t('summary.source'),
    diet && t('summary.dietKey'),
    diet && span.to === today && t('summary.todayExcluded'),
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
