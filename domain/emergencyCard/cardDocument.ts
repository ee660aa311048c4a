import { html } from '@/domain/documents/html';
import { renderPage } from '@/domain/documents/page';

import {
  CARD_PART_STYLES,
  renderCardHeader,
  renderCardSections,
  renderContacts,
  renderInstructions,
} from './cardMarkup';
import type { CardText } from './cardText';
import type { EmergencyCard } from './emergencyCard';

/** Larger than a report's type: this page is read in a hurry. */
const CARD_STYLES = `${CARD_PART_STYLES}
body { font-size: 13px; line-height: 18px; }
td { padding-top: 3px; padding-bottom: 3px; }
`;

export function renderCardDocument(card: EmergencyCard, text: CardText): string {
  const { t } = text;
  return renderPage({
    title: t('card.title'),
    styles: CARD_STYLES,
    body: html`${renderCardHeader(card, t('card.title'))} ${renderContacts(card.contacts, text)}
      ${renderInstructions(card.instructions, text)} ${renderCardSections(card, text)}
      <small class="muted">${t('card.madeOn', { date: card.date })}</small>`,
  });
}
