import { sanitizeFileName } from '~/lib/files/sanitizeFileName';
import type { SharedFile, Sharing } from '~/platform/sharing/types';

/** Downloads what a phone would hand to the share sheet. Text arrives as `shared.txt`. */
export class FakeSharing implements Sharing {
  shareText(text: string): Promise<void> {
    return this.shareFile({ name: 'shared.txt', mimeType: 'text/plain', content: { text } });
  }

  shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.download = sanitizeFileName(name);
    link.href =
      'uri' in content
        ? content.uri
        : URL.createObjectURL(new Blob([content.text], { type: mimeType }));
    link.click();
    return Promise.resolve();
  }

  clearSharedFiles(): Promise<void> {
    return Promise.resolve();
  }
}
