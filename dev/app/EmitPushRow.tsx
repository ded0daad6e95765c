import type { ReactElement } from 'react';

import { getMembershipsQuery } from '~/api/service/groups';
import { useToastAction } from '~/components/shared/useToastAction';
import { ListRow } from '~/components/ui/ListRow';
import { useToast } from '~/components/ui/useToast';
import { useRuntime } from '~/hooks/useRuntime';

import { getDevOrigin } from '../config';
import { recordDeliveries } from '../mediaServer/deliveries';
import { DEV_HOST } from './devSettings';

/** Sends this device a push that opens the chat of one of the user's groups. */
export function EmitPushRow({ onEmitted }: { onEmitted: () => void }): ReactElement {
  const { services, sessionStore } = useRuntime();
  const showToast = useToast();

  const emitting = useToastAction(async () => {
    const { session } = sessionStore.getState();
    const memberships = await session?.queryCache.readStoredEntities(
      getMembershipsQuery(session.userId)
    );
    const groupId = memberships?.[0]?.groupId;
    if (!groupId || (await services.localNotifications.requestPermission()) !== 'granted') {
      showToast({ message: 'Sign in, join a group and allow notifications first.' });
      return;
    }
    await recordDeliveries(`${getDevOrigin('media', DEV_HOST)}/pushes`, [
      {
        ...(await services.pushGateway.registerDevice()),
        title: 'Test push',
        body: 'Tap to open the chat.',
        target: { subjectType: 'chat', groupId, subjectId: groupId },
      },
    ]);
    onEmitted();
  });

  return <ListRow title="Emit a push" onPress={emitting.runAction} />;
}
