import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';

import type { Caption } from '~/api/model/caption';
import type { ContentLanguage, SpokenLanguage } from '~/api/model/language';
import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useActiveRecording } from '~/hooks/useRecorder';

/** A user who has scrolled further than this from the newest caption is reading an older one. */
const FOLLOW_DISTANCE = 48;

function CaptionRow({ caption, isNewest }: { caption: Caption; isNewest: boolean }): ReactElement {
  return (
    <View accessible testID="caption" className="gap-0.5">
      <AppText variant="rowTitle" weight="medium" color={isNewest ? 'foreground' : 'muted'}>
        {caption.translation ?? caption.text}
      </AppText>
      {caption.translation !== null && (
        <AppText variant="caption" color="muted">
          {caption.text}
        </AppText>
      )}
    </View>
  );
}

interface LiveCaptionsProps {
  language: SpokenLanguage;
  translateTo: ContentLanguage;
}

export function LiveCaptions({ language, translateTo }: LiveCaptionsProps): ReactElement {
  const { t } = useTranslation();
  const captions = useActiveRecording((recording) => recording.captions) ?? [];
  const hasError = useActiveRecording((recording) => recording.hasCaptionError);
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const direction = t('record.captions.direction', {
    source: t(language === 'auto' ? 'record.captions.autoSource' : `common.languages.${language}`),
    target: t(`common.languages.${translateTo}`),
  });

  function updateFollowing({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isFollowingRef.current = distance < FOLLOW_DISTANCE;
  }

  function followNewestCaption(): void {
    if (isFollowingRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <>
      <SectionHeader title={t('record.captions.title')} trailing={<Badge label={direction} />} />
      <View className="min-h-44 flex-1 overflow-hidden rounded-card bg-surface">
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          onLayout={followNewestCaption}
          onContentSizeChange={followNewestCaption}
          onScrollEndDrag={updateFollowing}
          onMomentumScrollEnd={updateFollowing}
          className="absolute inset-0"
          contentContainerClassName="grow gap-4 p-4">
          {captions.map((caption, index) => (
            <CaptionRow
              key={caption.sequenceNumber}
              caption={caption}
              isNewest={index === captions.length - 1}
            />
          ))}
          {(hasError || captions.length === 0) && (
            <AppText variant="caption" color="muted" className="my-auto text-center">
              {t(hasError ? 'record.captions.unavailable' : 'record.captions.waiting')}
            </AppText>
          )}
        </ScrollView>
      </View>
    </>
  );
}
