import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { joinClassNames } from './joinClassNames';
import { FrozenContent } from './overlay/FrozenContent';
import { SheetPanel } from './overlay/SheetPanel';
import { ParentSheetContext } from './overlay/sheetQueue';
import { ToastHost } from './overlay/ToastHost';
import { useSheetPresentation } from './overlay/useSheetPresentation';
import { ThemeRoot } from './theme/ThemeRoot';

interface BottomSheetProps {
  isVisible: boolean;
  title?: string;
  /** The user asked to close the sheet. The parent sets `isVisible` to false. */
  onClose: () => void;
  /** The sheet is on screen, so focusing an input in it opens the keyboard. */
  onShown?: () => void;
  /** The native modal is gone, so a picker, a share sheet or a modal screen can be presented. */
  onDismissed?: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onShown,
  onDismissed,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetId, isModalVisible, finishDismissal } = useSheetPresentation(isVisible, onDismissed);

  const header = (
    <FrozenContent isFrozen={!isVisible}>
      <View className="flex-row items-center justify-end pb-1 pl-5 pr-2">
        {title ? (
          <View className="flex-1 py-2">
            <AppText
              role="heading"
              variant="header"
              weight="semibold"
              maxScale={1.4}
              numberOfLines={2}>
              {title}
            </AppText>
          </View>
        ) : null}
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
      </View>
    </FrozenContent>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title ?? t('common.more')}
      visible={isModalVisible}
      onDismiss={finishDismissal}
      onRequestClose={() => onClose()}>
      <ParentSheetContext value={sheetId}>
        <GestureHandlerRootView>
          <ThemeRoot>
            <SheetPanel isOpen={isVisible} onClose={onClose} onShown={onShown} header={header}>
              <FrozenContent isFrozen={!isVisible}>
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName={joinClassNames('gap-3 px-4 pt-1', !footer && 'pb-4')}>
                  {children}
                </ScrollView>
                {footer ? <View className="gap-2.5 px-4 py-3">{footer}</View> : null}
              </FrozenContent>
            </SheetPanel>
            <ToastHost />
          </ThemeRoot>
        </GestureHandlerRootView>
      </ParentSheetContext>
    </Modal>
  );
}
