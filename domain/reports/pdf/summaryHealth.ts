import { type Html, html } from '@/domain/documents/html';
import { getGrowthRank } from '@/domain/growth/growthReference';
import type { Disorder } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { joinDetails } from '@/utils/text';

import type { GrowthReport } from '../growthReport';
import type { ReportText } from '../reportText';
import type { SickDayReport } from '../sickDayReport';
import { formatEpisode } from './sickDaySection';

/** "Headache ×3, Fever ×1", most frequent first. */
export function formatFrequencies(names: readonly string[]): string {
  return [...groupBy(names, (name) => name)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([name, occurrences]) => `${name} ×${occurrences.length}`)
    .join(', ');
}

export function renderUrgentLine(urgentNames: readonly string[], { t }: ReportText): Html | null {
  if (urgentNames.length === 0) return null;
  const line = t('summary.urgentSymptoms', { symptoms: formatFrequencies(urgentNames) });
  return html`<p class="clamped alert">${line}</p>`;
}

export function renderGrowthPanel({ series, subject }: GrowthReport, text: ReportText): Html {
  const { format, growth, translateGrowth } = text;
  const lines = series.map(({ kind, latest }) => {
    const rank = getGrowthRank(latest, subject);
    const details = joinDetails([
      rank && translateGrowth('percentile', { ordinal: growth.formatOrdinal(rank.percentile) }),
      format.formatDate(latest.measuredOn),
    ]);
    return html`<p class="clipped">
      ${growth.formatKind(kind, subject.birthDate, latest.measuredOn)}
      <span class="strong">${growth.formatMeasurement(latest)}</span>
      <span class="muted">${details}</span>
    </p>`;
  });
  return html`${lines}`;
}

export function renderSickDayPanel(
  { episodes, checkIns }: SickDayReport,
  disorder: Disorder,
  text: ReportText,
): Html {
  const { t, wellbeing } = text;
  const latest = episodes.at(-1);
  const line = latest
    ? t('summary.episodes', { count: episodes.length, dates: formatEpisode(latest, text) })
    : t('summary.checkIns', { count: checkIns.length });
  const urgentNames = checkIns.flatMap((entry) => wellbeing.listUrgentNames(entry, disorder));
  return html`<p class="clipped">${line}</p>
    ${renderUrgentLine(urgentNames, text)}`;
}
