import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { displayNameSchema } from '~/api/model/user';
import { AppText } from '~/components/ui/AppText';
import { Avatar } from '~/components/ui/Avatar';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useProfile, useUpdateProfile } from '~/hooks/useProfile';
import { useSession } from '~/hooks/useSession';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { email } = useSession();
  const name = useProfile().data?.displayName ?? '';
  const updateProfile = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card
        aria-label={`${t('settings.editName')}, ${name}, ${email ?? ''}`}
        onPress={() => setIsEditing(true)}
        className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={name} color="category-1" size={46} />}
        <View className="flex-1">
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" color="muted">
            {email}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
      <TextPromptSheet
        isVisible={isEditing}
        title={t('settings.editName')}
        label={t('signIn.name.label')}
        hint={t('settings.nameHint')}
        initialValue={name}
        schema={displayNameSchema}
        onSubmit={(displayName) => updateProfile({ displayName })}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
