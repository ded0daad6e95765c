import type { ReactElement } from 'react';

import { RecyclingList } from '~/components/ui/RecyclingList';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { type CalendarEntry, type EntriesByDay, isEvent } from '~/lib/calendar/calendarEntries';

import { DayHeader } from './DayHeader';
import { DeadlineCard } from './DeadlineCard';
import { EventCard } from './EventCard';

/** A string is the day key of a header. */
type ListItem = string | CalendarEntry;

interface EntryListProps {
  entriesByDay: EntriesByDay;
  pendingIds: ReadonlySet<string>;
  now: Date;
  header?: ReactElement;
  footer?: ReactElement;
}

function getItemType(item: ListItem): string {
  if (typeof item === 'string') {
    return 'header';
  }
  return isEvent(item) ? 'event' : 'deadline';
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : `${getItemType(item)}/${item.id}`;
}

/** Events and deadlines under a header for each day. */
export function EntryList({
  entriesByDay,
  pendingIds,
  now,
  header,
  footer,
}: EntryListProps): ReactElement {
  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return <DayHeader dayKey={item} now={now} />;
    }
    const isPending = pendingIds.has(item.id);
    return isEvent(item) ? (
      <EventCard event={item} now={now} isPending={isPending} />
    ) : (
      <DeadlineCard task={item} isPending={isPending} />
    );
  }

  return (
    <RecyclingList
      data={Object.entries(entriesByDay).flatMap(([dayKey, entries]) => [dayKey, ...entries])}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      // An entry that is added above the first visible one would otherwise stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
