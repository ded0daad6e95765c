import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon, type IconName } from '~/components/ui/Icon';

interface ExplanationCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function ExplanationCard({ icon, title, text }: ExplanationCardProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={20} color="gradient" />
        <AppText role="heading" variant="rowTitle" className="shrink">
          {title}
        </AppText>
      </View>
      <AppText color="muted">{text}</AppText>
    </Card>
  );
}
