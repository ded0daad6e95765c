import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { IconButton } from '~/components/ui/IconButton';
import { IconTile } from '~/components/ui/IconTile';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useDurationFormatter } from '~/hooks/useDurationFormatter';
import type { FileContent } from '~/lib/import/types';

import { IMPORT_LIMITS } from './importLimits';
import type { FileSelection } from './useImportFile';

/** Says how the file was read, so that the user can notice a wrong file before importing it. */
function ContentSummary({ content }: { content: FileContent }): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const parts =
    content.kind === 'audio'
      ? [content.audioFormat.toUpperCase(), formatDuration(content.durationSec)]
      : [
          t('transfer.import.lineCount', { count: content.segmentCount }),
          content.speakerLabels.join(', '),
        ];

  return (
    <AppText variant="caption" color="muted" numberOfLines={3}>
      {compact([t(`transfer.import.${content.kind}.title`), ...parts]).join(' · ')}
    </AppText>
  );
}

interface FileCardProps {
  selection: FileSelection;
  onReplace?: () => void;
}

export function FileCard({ selection: { file, result }, onReplace }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <IconTile icon={result?.kind === 'audio' ? 'musical-notes' : 'document-text'} />
        )}
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{file.name.normalize('NFC')}</AppText>
          {result && result.kind !== 'rejection' && <ContentSummary content={result} />}
        </View>
        {onReplace && (
          <IconButton
            icon="swap-horizontal"
            label={t('transfer.import.chooseAnother')}
            onPress={onReplace}
            className="-mr-2"
          />
        )}
      </View>
      {result?.kind === 'rejection' && (
        <InlineNotice
          tone="error"
          message={t(`transfer.import.rejections.${result.cause}`, IMPORT_LIMITS)}
        />
      )}
    </Card>
  );
}
