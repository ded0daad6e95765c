import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { splitTextByRanges, type TextRange } from './splitTextByRanges';
import { TextSpan } from './TextSpan';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  ranges: readonly TextRange[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {splitTextByRanges(text, ranges).map((part, index) =>
        part.isInRange ? (
          <TextSpan
            key={index}
            testID="highlight"
            color="accent-text"
            weight="semibold"
            className="bg-accent-tint">
            {part.text}
          </TextSpan>
        ) : (
          part.text
        )
      )}
    </AppText>
  );
}
