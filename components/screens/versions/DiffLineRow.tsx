import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimedText } from '~/components/shared/markdown/TimedText';
import { AppText } from '~/components/ui/AppText';
import { TextSpan } from '~/components/ui/TextSpan';
import { TimeChip } from '~/components/ui/TimeChip';
import type { DiffLine, DiffSpan } from '~/lib/editor/diffContent';

const CHANGE_MARKS = {
  added: { symbol: '+', color: 'success' },
  removed: { symbol: '−', color: 'danger' },
  edited: { symbol: '±', color: 'accent-text' },
  unchanged: { symbol: '', color: 'muted' },
} as const;

/** Added text is underlined and removed text is struck through, so colour is not the only cue. */
export function DiffText({ change, text }: DiffSpan): ReactElement | string {
  if (change === 'unchanged') {
    return text;
  }
  return (
    <TextSpan
      color={CHANGE_MARKS[change].color}
      className={change === 'added' ? 'bg-success-tint underline' : 'bg-danger-tint line-through'}>
      {text}
    </TextSpan>
  );
}

export function DiffLineRow({ line }: { line: DiffLine }): ReactElement {
  const { t } = useTranslation();
  const { symbol, color } = CHANGE_MARKS[line.change];
  const accessibleText = line.spans
    .map(({ change, text }) =>
      change === 'unchanged' ? text : t(`editor.diff.${change}Text`, { text })
    )
    .join('');

  return (
    <View className="flex-row">
      <AppText aria-hidden weight="semibold" color={color} className="min-w-5 pr-1.5">
        {symbol}
      </AppText>
      <TimedText time={line.timeMs !== null && <TimeChip timeMs={line.timeMs} />}>
        <AppText
          role={line.isHeading ? 'heading' : undefined}
          aria-label={accessibleText}
          variant={line.isHeading ? 'rowTitle' : 'body'}>
          {line.spans.map((span, index) => (
            <DiffText key={index} {...span} />
          ))}
        </AppText>
      </TimedText>
    </View>
  );
}
