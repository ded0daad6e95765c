import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { Screen } from '~/components/ui/Screen';
import { StateView } from '~/components/ui/StateView';
import { useIsMember } from '~/hooks/useGroups';

interface MembershipGateProps {
  groupId: string;
  children: ReactNode;
}

/** Draws `children` only while the user is a member of the group. */
export function MembershipGate({ groupId, children }: MembershipGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useIsMember(groupId);

  if (membership.data) {
    return children;
  }
  return (
    <Screen>
      <StackHeader />
      <QueryView result={membership}>
        {() => (
          <StateView
            illustration="unavailable"
            title={t('groups.unavailable.title')}
            description={t('groups.unavailable.description')}
            primaryAction={{
              label: t('groups.unavailable.action'),
              onPress: () => navigation.navigate('GroupList', undefined, { pop: true }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
