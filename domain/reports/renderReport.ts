import type { ExportContext } from '@/domain/dataExport/columns';
import { createCsv } from '@/domain/documents/csv';

import { createDailyTable } from './csv/dailyTable';
import { renderReportCsv } from './csv/reportCsv';
import { renderReportHtml } from './pdf/reportHtml';
import type { Report } from './report';
import type { ReportText } from './reportText';
import type { ReportFormat } from './reportTypes';

/** The content of the report's file; for a PDF, the HTML to print. */
export function renderReport(
  format: ReportFormat,
  report: Report,
  text: ReportText,
  context: ExportContext,
): string {
  switch (format) {
    case 'pdf':
      return renderReportHtml(report, text);
    case 'csv':
      return renderReportCsv(report, text, context);
    case 'daily':
      return createCsv(createDailyTable(report, text, context), text.format.decimalSeparator);
  }
}
