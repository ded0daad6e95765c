import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { PressableBox } from './PressableBox';
import { type RowActionProps, RowActionsContext } from './RowActionsContext';

export interface SwipeAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: 'default' | 'danger';
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  /** Needs an opaque background, which covers the actions. */
  children: ReactNode;
}

/** Reveals `actions` on a left swipe. Its controls also offer them as accessibility actions. */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(label: string): void {
    swipeableRef.current?.close();
    actions.find((action) => action.label === label)?.onPress();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} className="flex-row gap-2 py-1 pl-2">
        {actions.map(({ label, icon, tone }) => {
          const color = tone === 'danger' ? 'danger' : 'accent-text';
          return (
            <PressableBox
              key={label}
              aria-label={label}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => runAction(label)}
              className={joinClassNames(
                'items-center justify-center rounded-chip px-4',
                tone === 'danger' ? 'bg-danger-tint' : 'bg-accent-tint'
              )}>
              <Icon name={icon} size={20} color={color} />
              <AppText variant="label" color={color} maxScale={1.3} className="min-w-9 text-center">
                {label}
              </AppText>
            </PressableBox>
          );
        })}
      </View>
    );
  }

  const rowActionProps: RowActionProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) => runAction(event.nativeEvent.actionName),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}>
      <RowActionsContext value={rowActionProps}>{children}</RowActionsContext>
    </Swipeable>
  );
}
