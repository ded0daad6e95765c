import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';

interface FormIntroductionProps {
  title: string;
  description: string;
}

export function FormIntroduction({ title, description }: FormIntroductionProps): ReactElement {
  return (
    <View className="gap-1.5 px-1 pb-3 pt-4">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted">{description}</AppText>
    </View>
  );
}
