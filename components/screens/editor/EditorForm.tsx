import { type ReactElement, type ReactNode, type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '~/components/ui/Button';
import { FieldError } from '~/components/ui/FieldError';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { findBlock } from '~/lib/editor/blockEdits';
import { addSection, focusFirstBlock, setTitle } from '~/lib/editor/sectionEdits';
import type { EditorState, EditorUpdate } from '~/lib/editor/types';

import { BlockToolbar } from './BlockToolbar';
import { EditorInput } from './EditorInput';
import { SectionCard } from './SectionCard';
import { SectionMenu } from './SectionMenu';

const TOOLBAR_CLEARANCE = 66;

interface EditorFormProps {
  state: EditorState;
  updateState: (update: EditorUpdate) => void;
  titleRef: RefObject<TextInput | null>;
  titleErrorMessage: string | undefined;
  /** Drawn above the title. */
  notices: ReactNode;
}

export function EditorForm({
  state,
  updateState,
  titleRef,
  titleErrorMessage,
  notices,
}: EditorFormProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { title, sections, focusRequest } = state;
  const [startsWithoutTitle] = useState(title === '');
  const [activeBlockId, setActiveBlockId] = useState<number | null>(null);
  const [menuSectionId, setMenuSectionId] = useState<number | null>(null);
  const activeLocation = findBlock(state, activeBlockId);

  // The input's own effect has run by now. A request that stayed would pin the caret.
  useEffect(() => {
    if (focusRequest) {
      updateState((previous) => ({ ...previous, focusRequest: null }));
    }
  }, [focusRequest, updateState]);

  function endBlockEditing(): void {
    Keyboard.dismiss();
    setActiveBlockId(null);
  }

  return (
    <>
      <ScreenScrollView bottomOffset={TOOLBAR_CLEARANCE} keyboardDismissMode="interactive">
        {notices}
        <View>
          <View className="-my-1 px-1">
            <EditorInput
              ref={titleRef}
              variant="title"
              aria-label={t('editor.title')}
              aria-invalid={titleErrorMessage !== undefined}
              placeholder={t('editor.title')}
              autoFocus={startsWithoutTitle}
              value={title}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={(text) => updateState((previous) => setTitle(previous, text))}
              onSubmitEditing={() => updateState(focusFirstBlock)}
              onFocus={() => setActiveBlockId(null)}
            />
          </View>
          <FieldError message={titleErrorMessage} />
        </View>
        {sections.map((section) => (
          <SectionCard
            key={section.heading.id}
            section={section}
            activeBlockId={activeBlockId}
            focusRequest={focusRequest}
            updateState={updateState}
            onActivate={setActiveBlockId}
            onOpenMenu={setMenuSectionId}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t('editor.section.add')}
          onPress={() => updateState(addSection)}
        />
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        {activeLocation && (
          <View className="bg-background px-4 py-2">
            <BlockToolbar
              state={state}
              location={activeLocation}
              updateState={updateState}
              onDone={endBlockEditing}
            />
          </View>
        )}
      </KeyboardStickyView>
      <SectionMenu
        sections={sections}
        sectionId={menuSectionId}
        updateState={updateState}
        onClose={() => setMenuSectionId(null)}
      />
    </>
  );
}
