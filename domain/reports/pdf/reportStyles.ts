import { PRINT_COLORS } from '@/domain/documents/printStyles';

const { text, muted, line, surface, accent, danger, success, info, sick } = PRINT_COLORS;

export const REPORT_STYLES = `
@page { @bottom-right { content: counter(page) ' / ' counter(pages); color: ${muted}; font: 9px Arial, sans-serif; } }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
h2.spread { margin-top: 6px; }
.patient, h3 .muted { font-size: 10px; }
.patient { flex: none; max-width: 35%; }
.clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.clamped { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
h2 span:first-child { flex: none; }
.note { margin-bottom: 4px; color: ${muted}; font-size: 9.5px; line-height: 12px; }

.summary > * + * { margin-top: 8px; }
.summary header { align-items: flex-end; padding-bottom: 8px; border-bottom: 2px solid ${accent.text}; }
.summary header .overline { color: ${accent.text}; }
.summary header aside { flex: none; text-align: right; }
.summary h1.long { font-size: 13px; line-height: 15px; }
.period { font-size: 13px; line-height: 18px; }
.tiles { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, auto); gap: 8px; }
.tiles .card { padding: 8px 10px; }
.tiles .overline { letter-spacing: 0.4px; }
.figure { font-size: 22px; line-height: 28px; font-weight: 700; }
.figure .muted { display: inline-block; font-size: 11px; line-height: 14px; }
.panels { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 8px 24px; }
.panels .wide { grid-column: span 2; }
.panels td:first-child { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.panels th, .panels td { padding-right: 0; }
.panels .feeds { margin-top: 3px; }
.panels .note { margin: 2px 0 0; }

.calendar th, .calendar td { padding: 1px 0; font-size: 8px; text-align: center; }
.calendar td:first-child { font-size: 9.5px; text-align: left; }

.chart { display: block; width: 100%; overflow: visible; }
.chart text { fill: ${muted}; }
.chart .point { fill: ${text}; font-weight: 700; stroke: ${surface}; stroke-width: 3; stroke-linejoin: round; paint-order: stroke; }
.legend { margin-left: 10px; color: ${muted}; font-size: 9px; white-space: nowrap; }
.legend svg { width: 16px; height: 10px; margin-right: 3px; vertical-align: -1px; }
.grid { stroke: ${line}; stroke-width: 0.7; }
.band { fill: ${success.tint}; }
.band-edge { stroke: ${success.text}; stroke-width: 0.7; }
.curve-area { fill: ${info.tint}; }
.median { fill: none; stroke: ${info.text}; stroke-width: 0.9; stroke-dasharray: 4 3; }
.sick { fill: ${sick.fill}; fill-opacity: 0.16; stroke: ${sick.fill}; stroke-width: 0.5; stroke-dasharray: 1 2; }
.change { fill: ${muted}; stroke: ${muted}; stroke-width: 0.6; }
.gap { stroke: ${text}; stroke-width: 1.2; }
.line { fill: none; stroke: ${text}; stroke-width: 1.3; stroke-linejoin: round; }
.target { fill: none; stroke: ${text}; stroke-width: 1.1; stroke-dasharray: 4 3; }
.bar { color: ${success.text}; fill: ${success.fill}; fill-opacity: 0.55; }
.dot { color: ${text}; fill: currentColor; }
.outside { color: ${danger.fill}; fill: currentColor; }
.hollow { fill: ${surface}; fill-opacity: 1; stroke: currentColor; }
.faint { fill-opacity: 0.25; }
`;
