import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Mascot } from '~/components/ui/Mascot';
import { Screen } from '~/components/ui/Screen';
import { useTheme } from '~/components/ui/theme/useTheme';
import type { SignInScreenProps } from '~/navigation/routes';

function BackgroundGradient(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="signInBackground">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="36%" r="42%" fill="url(#signInBackground)" />
      </Svg>
    </View>
  );
}

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackgroundGradient />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-6 pb-6">
        <View className="grow items-center justify-center gap-2 py-8">
          <Mascot size={150} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText variant="rowTitle" weight="regular" color="muted" className="text-center">
            {t('signIn.tagline')}
          </AppText>
        </View>
        <Button
          label={t('signIn.signIn')}
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('Email')}
        />
        <View className="mt-4 flex-row items-center justify-center gap-1.5">
          <Icon name="lock-closed" size={13} color="muted" />
          <AppText variant="caption" color="muted" className="shrink">
            {t('signIn.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
