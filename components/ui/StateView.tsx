import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { useIsLargeText } from './theme/useIsLargeText';
import { useAnnouncement } from './useAnnouncement';

interface StateAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isLoading?: boolean;
  disabled?: boolean;
}

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  description?: string;
  primaryAction?: StateAction;
  secondaryAction?: StateAction;
}

/** An empty, error or unavailable state. It fills its parent, and scrolls if it does not fit. */
export function StateView({
  illustration,
  title,
  description,
  primaryAction,
  secondaryAction,
}: StateViewProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isFailure = illustration === 'error' || illustration === 'unavailable';
  useAnnouncement(isFailure ? title : null);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6 py-8">
      <View className="w-full max-w-[300px] items-center gap-1.5">
        {!isLargeText && <Illustration name={illustration} />}
        <AppText role="heading" variant="header" weight="semibold" className="w-full text-center">
          {title}
        </AppText>
        {description ? (
          <AppText color="muted" className="w-full text-center">
            {description}
          </AppText>
        ) : null}
        {primaryAction && <Button className="mt-4 min-w-40 max-w-full" {...primaryAction} />}
        {secondaryAction && <Button variant="text" className="max-w-full" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}
