import { getColors } from '@/constants/theme';

/** Paper is white whatever the phone's appearance and accent. */
export const PRINT_COLORS = getColors('light', 'green');

const { text, muted, line, page, accent, danger } = PRINT_COLORS;

/** Emphasis always pairs a colour with a weight or a shape, so that it survives a monochrome printer. */
export const PRINT_STYLES = `
@page { margin: 0.5in; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  color: ${text};
  font: 10.5px/14px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1 { font-size: 24px; line-height: 28px; }
h2 { margin-bottom: 8px; padding-bottom: 4px; border-bottom: 2px solid ${accent.text}; font-size: 16px; line-height: 20px; }
h3 { margin-bottom: 3px; font-size: 12px; line-height: 16px; }
.overline { color: ${muted}; font-size: 9px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; }
.muted { color: ${muted}; font-weight: 400; }
.strong { font-weight: 700; }
.alert { color: ${danger.text}; font-weight: 700; }
.typed { white-space: pre-wrap; }
.card { padding: 8px 12px; border: 1px solid ${line}; border-radius: 12px; background: ${page}; }
.block { padding-bottom: 12px; break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 1px 6px; text-align: left; vertical-align: top; }
th { border-bottom: 1px solid ${muted}; color: ${muted}; font-size: 9.5px; line-height: 12px; padding-bottom: 3px; vertical-align: bottom; }
td { border-bottom: 1px solid ${line}; }
th:first-child, td:first-child { padding-left: 0; }
.numeric { text-align: right; }
.numeric + :not(.numeric) { padding-left: 12px; }
`;
