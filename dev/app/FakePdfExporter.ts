import type { PdfExporter } from '~/platform/pdf/types';

import { FakeSharing } from './FakeSharing';

/** Downloads the HTML that a phone would print. */
export class FakePdfExporter implements PdfExporter {
  sharePdf(name: string, html: string): Promise<void> {
    return new FakeSharing().shareFile({
      name: `${name}.html`,
      mimeType: 'text/html',
      content: { text: html },
    });
  }
}
