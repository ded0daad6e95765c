import { useTranslation } from 'react-i18next';

import type { GroupDocument } from '~/api/model/document';
import type { Task } from '~/api/model/task';
import type { TranscriptSegment } from '~/api/model/transcript';
import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { useToastAction } from '~/components/shared/useToastAction';
import { useToast } from '~/components/ui/useToast';
import { useDocumentClassification } from '~/hooks/useClassification';
import { useLanguage, useServices } from '~/hooks/useRuntime';
import { createExportContent } from '~/lib/export/createExportContent';
import { formatHtml } from '~/lib/export/formatHtml';
import { formatMarkdown } from '~/lib/export/formatMarkdown';
import { formatPlainText } from '~/lib/export/formatPlainText';

/** Android passes shared text through a 1 MB buffer, so longer text is shared as a file. */
const MAX_SHARED_TEXT_LENGTH = 50_000;

export const EXPORT_FORMATS = ['text', 'markdown', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Returns a function that hands the document, `tasks` and `segments` to the share sheet. */
export function useDocumentExport(
  document: GroupDocument,
  tasks: Task[],
  segments: TranscriptSegment[]
): (format: ExportFormat) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { sharing, pdfExporter } = useServices();
  const getMemberLabel = useMemberLookup(document.groupId);
  const { project } = useDocumentClassification(document);

  function shareTextFile(text: string, extension: string, mimeType: string): Promise<void> {
    return sharing.shareFile({
      name: `${document.title}.${extension}`,
      mimeType,
      content: { text },
    });
  }

  return useToastAction((format: ExportFormat) => {
    const content = createExportContent({
      document,
      projectName: project?.name,
      tasks: tasks.map((task) => ({
        ...task,
        assigneeName: task.assigneeId && getMemberLabel(task.assigneeId).name,
      })),
      segments,
      language,
      t,
    });
    switch (format) {
      case 'text': {
        const text = formatPlainText(content);
        return text.length > MAX_SHARED_TEXT_LENGTH
          ? shareTextFile(text, 'txt', 'text/plain')
          : sharing.shareText(text);
      }
      case 'markdown':
        return shareTextFile(formatMarkdown(content), 'md', 'text/markdown');
      case 'pdf':
        showToast({ message: t('transfer.export.creatingPdf') });
        return pdfExporter.sharePdf(document.title, formatHtml(content, language));
    }
  }).runAction;
}
