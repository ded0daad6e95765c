import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import { useActiveRecording } from '~/hooks/useRecorder';
import { formatClockTime } from '~/lib/time/clockTime';

const VISIBLE_BOOKMARK_COUNT = 4;

/** The newest bookmarks. `emptyText` takes their place until there is one. */
export function RecorderBookmarks({ emptyText }: { emptyText?: string }): ReactElement | null {
  const { t } = useTranslation();
  const times = useActiveRecording(({ bookmarks }) => bookmarks)?.map(formatClockTime) ?? [];
  const newestTime = times.at(-1);
  const hiddenCount = times.length - VISIBLE_BOOKMARK_COUNT;
  useAnnouncement(newestTime && t('record.recorder.bookmarkAdded', { time: newestTime }));

  if (times.length === 0) {
    return emptyText ? (
      <AppText variant="caption" color="muted" className="px-8 text-center">
        {emptyText}
      </AppText>
    ) : null;
  }
  return (
    <View
      role="group"
      aria-label={t('record.recorder.bookmarks')}
      className="flex-row flex-wrap justify-center gap-1.5">
      {hiddenCount > 0 && <Badge tone="neutral" label={`+${hiddenCount}`} />}
      {times.slice(-VISIBLE_BOOKMARK_COUNT).map((time) => (
        <Badge key={time} icon="bookmark" label={time} />
      ))}
    </View>
  );
}
