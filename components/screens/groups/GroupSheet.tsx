import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '~/api/model/group';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useSheetAction } from '~/components/ui/useSheetAction';
import { useGroups } from '~/hooks/useGroups';

import { GroupCard } from './GroupCard';

const MENU_ITEMS = [
  { routeName: 'Progress', icon: 'stats-chart' },
  { routeName: 'Members', icon: 'people' },
  { routeName: 'Classification', icon: 'pricetags' },
  { routeName: 'GroupSettings', icon: 'settings' },
] as const;

interface GroupSheetProps {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

/** The current group's menu, and the group switcher. */
export function GroupSheet({ group, isVisible, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sheetProps, runAfterDismissal } = useSheetAction(isVisible, onClose);
  const otherGroups = useGroups().data?.filter(({ id }) => id !== group.id) ?? [];
  const menuItems = MENU_ITEMS.filter(
    ({ routeName }) => routeName !== 'Progress' || group.type === 'study'
  );

  function switchGroup(groupId: string): void {
    onClose();
    navigation.navigate('GroupHome', { groupId });
  }

  return (
    <BottomSheet title={group.name} {...sheetProps}>
      <ListCard>
        {menuItems.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`groups.menu.${routeName}`)}
            onPress={() =>
              runAfterDismissal(() => navigation.navigate(routeName, { groupId: group.id }))
            }
          />
        ))}
      </ListCard>
      {otherGroups.length > 0 && <SectionHeader title={t('groups.switchGroup')} />}
      {otherGroups.map((otherGroup) => (
        <GroupCard
          key={otherGroup.id}
          group={otherGroup}
          onPress={() => switchGroup(otherGroup.id)}
        />
      ))}
    </BottomSheet>
  );
}
