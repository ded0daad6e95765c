import type { GroupType } from '~/api/model/group';
import type { IconName } from '~/components/ui/Icon';

export const GROUP_TYPE_ICONS: Record<GroupType, IconName> = {
  company: 'business',
  club: 'bicycle',
  study: 'school',
  project: 'rocket',
  family: 'home',
};
