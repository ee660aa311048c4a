import { type Html, html } from './html';
import { PRINT_STYLES } from './printStyles';

interface PageContent {
  title: string;
  body: Html;
  /** CSS added after `PRINT_STYLES`. It is not escaped, so it must hold no user text. */
  styles?: string;
}

/** The complete document for `DocumentService.savePdf`. Its policy blocks scripts and requests. */
export function renderPage({ title, body, styles = '' }: PageContent): string {
  const stylesheet: Html = { markup: `<style>${PRINT_STYLES}${styles}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${stylesheet}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
