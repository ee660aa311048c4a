import { type Html, html, type HtmlValue } from '@/domain/documents/html';
import { PRINT_COLORS } from '@/domain/documents/printStyles';

import type { CardItem, CardText } from './cardText';
import type { EmergencyCard } from './emergencyCard';
import type { EmergencyContact } from './planForm';

const { danger } = PRINT_COLORS;

/** Sized in `em`, so that each page sets the scale with its body font. */
export const CARD_PART_STYLES = `
header { display: flex; gap: 1.5em; margin-bottom: 1.2em; padding: 1em 1.3em; border: 3px solid ${danger.text}; border-radius: 1.1em; }
header > div { flex: 3; min-width: 0; }
header > div + div { flex: 2; }
header .overline { font-size: 0.85em; }
header .title { color: ${danger.text}; font-size: 1em; }
h1 { font-size: 2.2em; line-height: 1.2; }
h2 { margin-bottom: 0.3em; padding-bottom: 0.15em; border-color: ${danger.text}; font-size: 1.15em; line-height: 1.25; break-after: avoid; page-break-after: avoid; }
.disease { margin-top: 0.4em; font-size: 1.55em; line-height: 1.25; font-weight: 700; }
.fact { margin-bottom: 0.5em; font-size: 1.15em; line-height: 1.3; font-weight: 700; }
.contacts td + td { font-size: 1.2em; font-weight: 700; }
section { margin-bottom: 1.1em; }
small { font-size: 0.8em; }
`;

export function renderCardHeader(card: EmergencyCard, title: string): Html {
  return html`<header>
    <div>
      <p class="overline title">${title}</p>
      <h1>${card.name}</h1>
      <p>${card.age}</p>
      <p class="disease">${card.disease}</p>
      <p>${card.diseaseGroup}</p>
    </div>
    <div>
      ${card.facts.map(
        ({ title: label, detail }) =>
          html`<p class="overline">${label}</p>
            <p class="fact">${detail}</p>`,
      )}
    </div>
  </header>`;
}

export function renderSection(title: string, content: HtmlValue, className = ''): Html {
  return html`<section class="${className}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderItems(items: readonly CardItem[], { t }: CardText): Html {
  if (items.length === 0) return html`<p class="muted">${t('card.none')}</p>`;
  const rows = items.map(
    ({ title, detail }) =>
      html`<tr>
        <td class="strong">${title}</td>
        <td>${detail}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function renderContacts(contacts: readonly EmergencyContact[], text: CardText): Html {
  const items = contacts.map(({ label, phone }) => ({
    title: label || text.t('card.defaultContact'),
    detail: phone,
  }));
  return renderSection(text.t('card.contacts'), renderItems(items, text), 'contacts');
}

export function renderInstructions(instructions: string, { t }: CardText): Html {
  return renderSection(
    t('card.instructions'),
    instructions === ''
      ? html`<p class="muted">${t('card.none')}</p>`
      : html`<p class="typed">${instructions}</p>
          <small class="muted">${t('card.instructionsSource')}</small>`,
  );
}

export function renderCardSections({ sections }: EmergencyCard, text: CardText): Html[] {
  return sections.map(({ name, items }) =>
    renderSection(text.t(`card.${name}`), renderItems(items, text)),
  );
}
