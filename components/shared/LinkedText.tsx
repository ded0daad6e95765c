import { openURL } from 'expo-linking';
import { type ReactElement, useMemo } from 'react';

import { AppText, type AppTextProps } from '~/components/ui/AppText';
import { TextSpan } from '~/components/ui/TextSpan';
import type { ColorToken } from '~/components/ui/theme/tokens';
import { splitTextByLinks } from '~/lib/links/splitTextByLinks';

import { useToastAction } from './useToastAction';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  linkColor?: ColorToken;
}

/** Plain text whose web links open in the browser. */
export function LinkedText({
  text,
  linkColor = 'accent-text',
  ...textProps
}: LinkedTextProps): ReactElement {
  const parts = useMemo(() => splitTextByLinks(text), [text]);
  const openAction = useToastAction(openURL);

  return (
    <AppText {...textProps}>
      {parts.map(({ text: partText, url }, index) =>
        url ? (
          <TextSpan
            key={index}
            role="link"
            color={linkColor}
            className="underline"
            onPress={() => openAction.runAction(url)}
            onLongPress={textProps.onLongPress}>
            {partText}
          </TextSpan>
        ) : (
          partText
        )
      )}
    </AppText>
  );
}
