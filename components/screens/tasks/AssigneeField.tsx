import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useMemberLookup } from '~/components/shared/useMemberLookup';
import { Avatar } from '~/components/ui/Avatar';
import { FieldLabel } from '~/components/ui/FieldLabel';
import { Icon } from '~/components/ui/Icon';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { Spinner } from '~/components/ui/Spinner';
import { useMembers } from '~/hooks/useGroups';
import { useSession } from '~/hooks/useSession';

interface AssigneeFieldProps {
  groupId: string;
  assigneeId: string | null;
  onChange: (assigneeId: string | null) => void;
  isEditable?: boolean;
  isSaving?: boolean;
  /** Shown under the list of members. */
  notice?: string;
}

export function AssigneeField({
  groupId,
  assigneeId,
  onChange,
  isEditable = true,
  isSaving = false,
  notice,
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { data: members = [] } = useMembers(groupId);
  const getMemberLabel = useMemberLookup(groupId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('tasks.assignee.label');
  const otherMemberIds = members.map((member) => member.userId).filter((id) => id !== userId);

  function getAssigneeName(id: string | null): string {
    if (id === null) {
      return t('tasks.assignee.none');
    }
    const { name } = getMemberLabel(id);
    return id === userId ? t('tasks.assignee.self', { name }) : name;
  }

  function renderAvatar(id: string | null): ReactElement {
    return id === null ? (
      <Icon name="person-circle-outline" size={26} color="muted" />
    ) : (
      <Avatar {...getMemberLabel(id)} size={26} />
    );
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <ListCard>
        <ListRow
          aria-label={`${label}, ${getAssigneeName(assigneeId)}`}
          title={getAssigneeName(assigneeId)}
          leading={renderAvatar(assigneeId)}
          trailing={isSaving ? <Spinner /> : undefined}
          onPress={isEditable && !isSaving ? openSheet : undefined}
        />
      </ListCard>
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={[userId, ...otherMemberIds, null].map((id) => ({
          value: id,
          label: getAssigneeName(id),
          leading: renderAvatar(id),
        }))}
        value={assigneeId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
        footer={notice ? <InlineNotice tone="info" message={notice} /> : undefined}
      />
    </View>
  );
}
