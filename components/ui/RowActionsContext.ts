import { createContext } from 'react';
import type { AccessibilityProps } from 'react-native';

export type RowActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** Passes the actions of a `SwipeRow` to its controls, which are what a screen reader focuses. */
export const RowActionsContext = createContext<RowActionProps>({});
