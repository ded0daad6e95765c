import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '~/api/model/event';
import { useToastAction } from '~/components/shared/useToastAction';
import { IconButton } from '~/components/ui/IconButton';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useEventMutations } from '~/hooks/useCalendar';

/** The Edit and Delete buttons in the header of Event detail. */
export function EventOwnerActions({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { deleteEvent } = useEventMutations();
  const deleteAction = useToastAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('calendar.detail.deleteTitle'),
      message: t('calendar.detail.deleteMessage', { title: event.title }),
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteEvent(event);
    }
  });

  return (
    <>
      <IconButton
        icon="create"
        label={t('calendar.form.editHeader')}
        onPress={() =>
          navigation.navigate('EditEvent', { groupId: event.groupId, eventId: event.id })
        }
      />
      <IconButton
        icon="trash"
        label={t('calendar.detail.delete')}
        onPress={deleteAction.runAction}
      />
    </>
  );
}
