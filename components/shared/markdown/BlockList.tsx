import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { joinClassNames } from '~/components/ui/joinClassNames';
import type { BodyBlock } from '~/lib/markdown/parseBlocks';

import { BlockView } from './BlockView';
import { groupBlocks } from './groupBlocks';

/** More lines than a phone screen shows. The remaining ones render after the first frame. */
const INITIAL_BLOCK_COUNT = 30;

interface BlockListProps {
  blocks: BodyBlock[];
  onSeek?: (timeMs: number) => void;
}

/** The content of one section, with a divider between its points. */
export function BlockList({ blocks, onSeek }: BlockListProps): ReactElement {
  const { t } = useTranslation();
  const blockCount = useDeferredValue(blocks.length, Math.min(blocks.length, INITIAL_BLOCK_COUNT));

  if (blocks.length === 0) {
    return <AppText color="muted">{t('documentDetail.body.emptySection')}</AppText>;
  }
  return (
    <View className="-my-3">
      {groupBlocks(blocks.slice(0, blockCount)).map((rowBlocks, rowIndex) => (
        <View
          key={rowIndex}
          className={joinClassNames('gap-1 py-3', rowIndex > 0 && 'border-t border-border')}>
          {rowBlocks.map((block, blockIndex) => (
            <View
              key={blockIndex}
              className={blockIndex > 0 && block.followsBlankLine ? 'mt-2' : 'mt-0'}>
              <BlockView block={block} onSeek={onSeek} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
