import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { MotionView } from '../MotionView';
import { useMotionDurationMs } from '../theme/useMotionDurationMs';
import { WindowOverlay } from '../WindowOverlay';
import { Backdrop } from './Backdrop';
import type { ConfirmOptions } from './types';

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const durationMs = useMotionDurationMs();

  return (
    <WindowOverlay label={title} onRequestClose={onCancel}>
      <View onAccessibilityEscape={onCancel} className="flex-1 justify-center px-6 py-16">
        <Backdrop onPress={onCancel} />
        <MotionView
          from={{ scale: 0.94 }}
          animate={{ scale: 1 }}
          transition={{ type: 'timing', duration: durationMs }}
          style={{ flexShrink: 1 }}>
          <View className="w-full max-w-sm shrink self-center rounded-3xl bg-background">
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName="gap-2 px-5 pb-1 pt-6">
              <AppText
                role="heading"
                variant="header"
                weight="semibold"
                maxScale={1.4}
                className="text-center">
                {title}
              </AppText>
              <AppText color="muted" maxScale={1.4} className="text-center">
                {message}
              </AppText>
            </ScrollView>
            <View className="gap-2 px-5 pb-5 pt-4">
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
            </View>
          </View>
        </MotionView>
      </View>
    </WindowOverlay>
  );
}
