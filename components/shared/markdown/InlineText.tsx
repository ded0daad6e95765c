import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '~/components/ui/AppText';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { TextSpan } from '~/components/ui/TextSpan';
import type { InlineSpan } from '~/lib/markdown/parseInline';

import { useToastAction } from '../useToastAction';

interface InlineTextProps extends Omit<AppTextProps, 'children'> {
  spans: InlineSpan[];
}

function LinkSpan({ text, url }: { text: string; url: string }): ReactElement {
  const { runAction: openLink } = useToastAction(() => openURL(url));
  return (
    <TextSpan role="link" color="accent-text" className="underline" onPress={() => openLink()}>
      {text}
    </TextSpan>
  );
}

function renderSpan(
  { text, url, isBold, isItalic, isCode }: InlineSpan,
  index: number
): ReactElement | string {
  if (url) {
    return <LinkSpan key={index} text={text} url={url} />;
  }
  if (!isBold && !isItalic && !isCode) {
    return text;
  }
  return (
    <TextSpan
      key={index}
      weight={isBold ? 'semibold' : undefined}
      className={joinClassNames(isItalic && 'italic', isCode && 'bg-surface-raised')}>
      {text}
    </TextSpan>
  );
}

export function InlineText({ spans, ...textProps }: InlineTextProps): ReactElement {
  return (
    <AppText selectable {...textProps}>
      {spans.map(renderSpan)}
    </AppText>
  );
}
