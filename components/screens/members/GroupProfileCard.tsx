import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Group, groupNameSchema } from '~/api/model/group';
import { renameGroupCallable } from '~/api/model/membership';
import { GROUP_TYPE_ICONS } from '~/components/shared/groupTypeIcons';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { Card } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useCallable } from '~/hooks/useCallable';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useIsAdmin } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';

export function GroupProfileCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin(group.id);
  const isOnline = useIsOnline();
  const formatDate = useDateFormatter();
  const renameGroup = useCallable(renameGroupCallable);
  const [isRenaming, setIsRenaming] = useState(false);
  const caption = [
    t(`groups.types.${group.type}`),
    t('members.createdOn', { date: formatDate(group.createdAt, 'date') }),
  ].join(' · ');

  return (
    <>
      <Card className="items-center gap-3 py-6">
        <IconTile icon={GROUP_TYPE_ICONS[group.type]} size={64} />
        <View className="gap-0.5 self-stretch">
          <AppText variant="rowTitle" weight="semibold" className="text-center">
            {group.name}
          </AppText>
          <AppText variant="caption" color="muted" className="text-center">
            {caption}
          </AppText>
        </View>
        {isAdmin && (
          <Button
            isCompact
            variant="tinted"
            icon="pencil"
            label={t('members.rename.title')}
            disabled={!isOnline}
            className="max-w-full"
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Card>
      <TextPromptSheet
        isVisible={isRenaming}
        title={t('members.rename.title')}
        label={t('groups.create.name')}
        initialValue={group.name}
        schema={groupNameSchema}
        onSubmit={(name) => renameGroup({ groupId: group.id, name })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
