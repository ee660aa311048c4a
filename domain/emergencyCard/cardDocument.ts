import type { TFunction } from 'i18next';

import { type Html, html, type HtmlValue } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';
import { PRINT_COLORS } from '@/domain/documents/printStyles';

import type { CardItem, EmergencyCard } from './emergencyCard';

const { danger } = PRINT_COLORS;

/** Larger than a report's type: this page is read in a hurry. */
const CARD_STYLES = `
body { font-size: 14px; line-height: 20px; }
header { margin-bottom: 20px; padding: 16px 20px; border: 3px solid ${danger.text}; border-radius: 16px; }
header .overline { font-size: 12px; }
header .title { color: ${danger.text}; font-size: 14px; }
h1 { margin-top: 4px; font-size: 32px; line-height: 38px; }
h2 { border-color: ${danger.text}; break-after: avoid; page-break-after: avoid; }
.age { margin-bottom: 12px; }
.disorder { font-size: 22px; line-height: 28px; font-weight: 700; }
.contacts .detail { font-size: 18px; font-weight: 700; }
section { margin-bottom: 20px; }
td { padding-top: 5px; padding-bottom: 5px; }
small { font-size: 11px; }
`;

function renderRows(items: readonly Omit<CardItem, 'id'>[]): Html | null {
  if (items.length === 0) return null;
  const rows = items.map(
    ({ title, detail }) =>
      html`<tr>
        <td class="strong">${title}</td>
        <td class="detail">${detail}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function renderCardDocument(card: EmergencyCard, t: TFunction<'wellbeing'>): string {
  function renderSection(
    name: 'contacts' | 'instructions' | 'medications' | 'diagnoses',
    content: HtmlValue,
  ): Html {
    return html`<section class="${name}">
      <h2>${t(`card.${name}`)}</h2>
      ${content || html`<p class="muted">${t('card.none')}</p>`}
    </section>`;
  }

  const contacts = card.contacts.map(({ label, phone }) => ({
    title: label || t('card.defaultContact'),
    detail: phone,
  }));
  const instructions =
    card.instructions &&
    html`<p class="typed">${card.instructions}</p>
      <small class="muted">${t('card.instructionsSource')}</small>`;

  return renderPage({
    title: t('card.title'),
    styles: CARD_STYLES,
    body: html`<header>
        <p class="overline title">${t('card.title')}</p>
        <h1>${card.name}</h1>
        <p class="age">${card.age}</p>
        <p class="overline">${t('card.disorder')}</p>
        <p class="disorder">${card.disorder}</p>
      </header>
      ${renderSection('contacts', renderRows(contacts))}
      ${renderSection('instructions', instructions)}
      ${renderSection('medications', renderRows(card.medications))}
      ${renderSection('diagnoses', renderRows(card.diagnoses))}
      <small class="muted">${t('card.madeOn', { date: card.date })}</small>`,
  });
}
