import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '~/components/ui/ActionSheet';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { hasText } from '~/lib/editor/formatContent';
import { moveSection, removeSection } from '~/lib/editor/sectionEdits';
import type { EditorSection, EditorUpdate } from '~/lib/editor/types';

interface SectionMenuProps {
  sections: EditorSection[];
  /** `null` hides the menu. */
  sectionId: number | null;
  updateState: (update: EditorUpdate) => void;
  onClose: () => void;
}

export function SectionMenu({
  sections,
  sectionId,
  updateState,
  onClose,
}: SectionMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const section = sections.find(({ heading }) => heading.id === sectionId);
  const sectionName = section?.heading.text.trim() || t('editor.section.untitled');

  async function confirmAndRemove({ heading, blocks }: EditorSection): Promise<void> {
    const isConfirmed =
      !blocks.some(hasText) ||
      (await confirmDeletion({
        title: t('editor.section.deleteTitle'),
        message: t('editor.section.deleteMessage', { section: sectionName }),
      }));
    if (isConfirmed) {
      updateState((state) => removeSection(state, heading.id));
    }
  }

  function listActions(target: EditorSection): SheetAction[] {
    return [
      {
        icon: 'arrow-up',
        label: t('editor.moveUp'),
        disabled: target === sections[0],
        onPress: () => updateState((state) => moveSection(state, target.heading.id, -1)),
      },
      {
        icon: 'arrow-down',
        label: t('editor.moveDown'),
        disabled: target === sections.at(-1),
        onPress: () => updateState((state) => moveSection(state, target.heading.id, 1)),
      },
      {
        icon: 'trash',
        label: t('editor.section.delete'),
        tone: 'danger',
        onPress: () => void confirmAndRemove(target),
      },
    ];
  }

  return (
    <ActionSheet
      isVisible={section !== undefined}
      title={sectionName}
      actions={section ? listActions(section) : []}
      onClose={onClose}
    />
  );
}
