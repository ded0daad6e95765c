import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Divider } from '~/components/ui/Divider';
import { Icon } from '~/components/ui/Icon';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { TimeChip } from '~/components/ui/TimeChip';
import type { BodyBlock } from '~/lib/markdown/parseBlocks';

import { isPoint } from './groupBlocks';
import { InlineText } from './InlineText';
import { TimedText } from './TimedText';

const INDENT_WIDTH = 12;

interface BlockViewProps {
  block: BodyBlock;
  onSeek?: (timeMs: number) => void;
}

function ListMarker({ block }: Pick<BlockViewProps, 'block'>): ReactElement | null {
  const { t } = useTranslation();
  const { isChecked, ordinal } = block;

  if (isChecked !== undefined) {
    const label = t(isChecked ? 'documentDetail.body.checked' : 'documentDetail.body.unchecked');
    return (
      <View accessible role="img" aria-label={label} className="pt-0.5">
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={18}
          color={isChecked ? 'accent-text' : 'muted'}
        />
      </View>
    );
  }
  // Dividers separate points, so only a nested or quoted item needs a bullet.
  return ordinal || !isPoint(block) ? <AppText color="muted">{ordinal ?? '•'}</AppText> : null;
}

export function BlockView({ block, onSeek }: BlockViewProps): ReactElement {
  const { kind, spans, timeMs, indentLevel, isQuoted } = block;

  if (kind === 'divider') {
    return (
      <View className="py-1.5">
        <Divider />
      </View>
    );
  }
  return (
    <View
      className={joinClassNames('flex-row gap-2', isQuoted && 'border-l-2 border-track pl-3')}
      style={{ marginLeft: indentLevel * INDENT_WIDTH }}>
      {kind === 'listItem' && <ListMarker block={block} />}
      <TimedText
        time={
          timeMs !== null && <TimeChip timeMs={timeMs} onPress={onSeek && (() => onSeek(timeMs))} />
        }>
        <InlineText
          spans={spans}
          role={kind === 'subheading' ? 'heading' : undefined}
          weight={kind === 'subheading' ? 'semibold' : 'regular'}
          color={isQuoted ? 'muted' : 'foreground'}
        />
      </TimedText>
    </View>
  );
}
