import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentVersion } from '~/api/model/version';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { listChangedHeadings } from '~/lib/editor/listChangedHeadings';

import { VersionByline, type VersionBylineProps } from './VersionByline';

interface VersionCardProps extends VersionBylineProps {
  /** `undefined` when there is none, or it is not loaded. */
  previousVersion: DocumentVersion | undefined;
  onPress: () => void;
}

function useChangeDescription(
  version: DocumentVersion,
  previousVersion: DocumentVersion = version
): string | null {
  const { t } = useTranslation();
  const headings = useMemo(
    () => listChangedHeadings(previousVersion.body, version.body),
    [previousVersion.body, version.body]
  );

  if (version.version === 1) {
    return t('editor.history.first');
  }
  if (version.restoredFromVersion !== null) {
    return t('editor.history.restoredFrom', { version: version.restoredFromVersion });
  }
  const names =
    version.title === previousVersion.title ? headings : [t('editor.title'), ...headings];
  return names.length > 0 ? t('editor.history.changedParts', { names: names.join(', ') }) : null;
}

export function VersionCard({
  previousVersion,
  onPress,
  ...bylineProps
}: VersionCardProps): ReactElement {
  const description = useChangeDescription(bylineProps.version, previousVersion);
  return (
    <Card onPress={onPress} className="mb-3 flex-row items-center gap-2">
      <View className="flex-1 gap-2.5">
        <VersionByline {...bylineProps} />
        {description !== null && (
          <AppText variant="caption" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
