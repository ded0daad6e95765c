import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { TimeChip } from '~/components/ui/TimeChip';
import type { EditorBlock, EditorUpdate, FocusRequest } from '~/lib/editor/types';

import { EditorInput } from './EditorInput';
import { useBlockKeyboard } from './useBlockKeyboard';

interface BlockRowProps {
  block: EditorBlock;
  /** `true` for the block that the toolbar acts on. */
  isActive: boolean;
  focusRequest: FocusRequest | null;
  updateState: (update: EditorUpdate) => void;
  onActivate: (blockId: number) => void;
}

export const BlockRow = memo(function BlockRow({
  block,
  isActive,
  focusRequest,
  updateState,
  onActivate,
}: BlockRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const keyboardProps = useBlockKeyboard(block, updateState);

  return (
    <View
      className={joinClassNames(
        '-mx-2 flex-row gap-2 rounded-chip px-2',
        isActive ? 'bg-background' : 'bg-transparent'
      )}>
      {block.kind === 'point' && (
        <AppText aria-hidden color={isActive ? 'accent-text' : 'muted'} className="pt-[11px]">
          •
        </AppText>
      )}
      <View className={isLargeText ? 'flex-1' : 'flex-1 flex-row items-start gap-2'}>
        <EditorInput
          variant="body"
          aria-label={t(`editor.${block.kind}.label`)}
          placeholder={t(`editor.${block.kind}.placeholder`)}
          focusRequest={focusRequest}
          onFocus={() => onActivate(block.id)}
          className={isLargeText ? 'self-stretch' : 'flex-1'}
          {...keyboardProps}
        />
        {block.kind === 'point' && block.timeMs !== null && (
          <View className={isLargeText ? 'pb-3' : 'pt-3'}>
            <TimeChip timeMs={block.timeMs} />
          </View>
        )}
      </View>
    </View>
  );
});
