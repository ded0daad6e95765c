import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '~/lib/export/pageStyle';

import { deviceSharing } from '../sharing/deviceSharing';
import type { PdfExporter } from './types';

export const devicePdfExporter: PdfExporter = {
  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({
      html,
      width: PAGE_WIDTH_PT,
      height: PAGE_HEIGHT_PT,
      // iOS takes the margins from this option, and Android from the `@page` rule in `html`.
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
    });
    try {
      await deviceSharing.shareFile({
        name: `${name}.pdf`,
        mimeType: 'application/pdf',
        content: { uri },
      });
    } finally {
      new File(uri).delete();
    }
  },
};
