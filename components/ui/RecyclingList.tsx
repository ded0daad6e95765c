import {
  // eslint-disable-next-line no-restricted-imports -- This module is the wrapper that the rule names.
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface CellProps extends ViewProps, RefAttributes<View> {
  index: number;
}

function Cell(props: CellProps): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(props.index)) {
      props.onLayout?.(event);
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/**
 * A `FlashList` that ignores a row's layout event after `data` has shrunk below that row's index.
 * `FlashList` throws an uncaught error then (Shopify/flash-list#2291).
 */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>
): ReactElement {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
