import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { PressableBox } from '~/components/ui/PressableBox';
import { addBlock } from '~/lib/editor/blockEdits';
import { focusFirstBlock, renameSection } from '~/lib/editor/sectionEdits';
import type { EditorPart, EditorSection, EditorUpdate, FocusRequest } from '~/lib/editor/types';

import { BlockRow } from './BlockRow';
import { EditorInput } from './EditorInput';

const BLOCK_KINDS = ['point', 'text'] as const;
/** Fills a screen. The other blocks mount afterwards, so a long document opens without delay. */
const INITIAL_BLOCK_COUNT = 16;

interface SectionCardProps {
  section: EditorSection;
  activeBlockId: number | null;
  focusRequest: FocusRequest | null;
  updateState: (update: EditorUpdate) => void;
  onActivate: (blockId: number | null) => void;
  onOpenMenu: (sectionId: number) => void;
}

export const SectionCard = memo(function SectionCard({
  section: { heading, blocks },
  activeBlockId,
  focusRequest,
  updateState,
  onActivate,
  onOpenMenu,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  const sectionName = heading.text.trim() || t('editor.section.untitled');
  const mountedBlockCount = useDeferredValue(Infinity, INITIAL_BLOCK_COUNT);

  function getFocusRequest({ id }: EditorPart): FocusRequest | null {
    return focusRequest?.partId === id ? focusRequest : null;
  }

  return (
    <Card testID="editor-section" className="py-1">
      <View className="mb-1 flex-row items-start border-b border-border pb-0.5">
        <EditorInput
          variant="rowTitle"
          aria-label={t('editor.section.name')}
          placeholder={t('editor.section.name')}
          value={heading.text}
          focusRequest={getFocusRequest(heading)}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(name) => updateState((state) => renameSection(state, heading.id, name))}
          onSubmitEditing={() => updateState((state) => focusFirstBlock(state, heading.id))}
          onFocus={() => onActivate(null)}
          className="flex-1"
        />
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={20}
          color="muted"
          label={t('editor.section.options', { section: sectionName })}
          onPress={() => onOpenMenu(heading.id)}
          className="-mr-3"
        />
      </View>
      {blocks.slice(0, mountedBlockCount).map((block) => (
        <BlockRow
          key={block.id}
          block={block}
          isActive={block.id === activeBlockId}
          focusRequest={getFocusRequest(block)}
          updateState={updateState}
          onActivate={onActivate}
        />
      ))}
      <View className="-ml-1 flex-row flex-wrap gap-x-5">
        {BLOCK_KINDS.map((kind) => (
          <PressableBox
            key={kind}
            aria-label={t(`editor.${kind}.add`, { section: sectionName })}
            onPress={() => updateState((state) => addBlock(state, heading.id, kind))}
            className="flex-row items-center gap-1">
            <Icon name="add" size={17} color="accent-text" />
            <AppText variant="caption" weight="semibold" color="accent-text">
              {t(`editor.${kind}.label`)}
            </AppText>
          </PressableBox>
        ))}
      </View>
    </Card>
  );
});
