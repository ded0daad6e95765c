import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { mergeWithPreviousBlock, setBlockText } from '~/lib/editor/blockEdits';
import type { EditorBlock, EditorUpdate } from '~/lib/editor/types';

/**
 * Android can report the Backspace that deleted a character after the change itself, and a Hangul
 * keyboard reports Backspace while it composes a syllable. Neither may merge two blocks.
 */
const MIN_MERGE_DELAY_MS = 100;

/** Returns the input props with which Return splits a point and Backspace at its start merges it. */
export function useBlockKeyboard(
  block: EditorBlock,
  updateState: (update: EditorUpdate) => void
): TextInputProps {
  const selectionRef = useRef<{ start: number; end: number }>(null);
  const changedAtMsRef = useRef(0);

  function changeText(text: string): void {
    changedAtMsRef.current = Date.now();
    updateState((state) => setBlockText(state, block.id, text));
  }

  return {
    value: block.text,
    onChangeText: changeText,
    // `submit` keeps the keyboard open, and inserts no line break that would be removed a frame later.
    submitBehavior: block.kind === 'point' ? 'submit' : 'newline',
    onSubmitEditing({ nativeEvent: { text } }) {
      const { start = text.length, end = text.length } = selectionRef.current ?? {};
      changeText(`${text.slice(0, start)}\n${text.slice(end)}`);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      selectionRef.current = selection;
    },
    onKeyPress(event) {
      const isAtStart = block.text === '' || selectionRef.current?.end === 0;
      const followsChange = Date.now() - changedAtMsRef.current < MIN_MERGE_DELAY_MS;
      if (event.nativeEvent.key === 'Backspace' && isAtStart && !followsChange) {
        // The key must not also delete a character of the input that receives the focus.
        event.preventDefault();
        updateState((state) => mergeWithPreviousBlock(state, block.id));
      }
    },
  };
}
