import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { useMotionDurationMs } from '~/components/ui/theme/useMotionDurationMs';
import type { Exchange } from '~/hooks/useAskConversation';

import { ReplyView } from './ReplyView';

interface ConversationProps {
  exchanges: Exchange[];
  onRetry: (exchange: Exchange, index: number) => void;
}

export function Conversation({ exchanges, onRetry }: ConversationProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const lastExchangeOffsetRef = useRef(0);
  const isAnimated = useMotionDurationMs() > 0;

  // Scrolling to the end instead would hide the start of an answer that is taller than the screen.
  function scrollToLastExchange(): void {
    scrollViewRef.current?.scrollTo({ y: lastExchangeOffsetRef.current, animated: isAnimated });
  }

  function handleLastExchangeLayout({ nativeEvent }: LayoutChangeEvent): void {
    lastExchangeOffsetRef.current = nativeEvent.layout.y;
    scrollToLastExchange();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLastExchange}
      onContentSizeChange={scrollToLastExchange}
      className="flex-1"
      contentContainerClassName="px-4 pb-3">
      {exchanges.map((exchange, index) => (
        <View
          key={index}
          onLayout={index === exchanges.length - 1 ? handleLastExchangeLayout : undefined}
          className="gap-3 py-1.5">
          <View className="max-w-[85%] self-end rounded-[20px] rounded-br-md bg-accent px-3.5 py-2.5">
            <AppText selectable color="on-accent">
              {exchange.question}
            </AppText>
          </View>
          <ReplyView exchange={exchange} onRetry={() => onRetry(exchange, index)} />
        </View>
      ))}
    </ScrollView>
  );
}
