import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { SectionHeader } from '~/components/ui/SectionHeader';

interface SectionIntroductionProps {
  title: string;
  description: string;
}

export function SectionIntroduction({
  title,
  description,
}: SectionIntroductionProps): ReactElement {
  return (
    <View className="gap-1">
      <SectionHeader title={title} />
      <AppText variant="caption" color="muted" className="px-1">
        {description}
      </AppText>
    </View>
  );
}
