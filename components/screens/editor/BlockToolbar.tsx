import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { useToast } from '~/components/ui/useToast';
import {
  type BlockLocation,
  findMoveTarget,
  insertBlock,
  moveBlock,
  removeBlock,
} from '~/lib/editor/blockEdits';
import type { EditorState, EditorUpdate } from '~/lib/editor/types';

interface BlockToolbarProps {
  state: EditorState;
  location: BlockLocation;
  updateState: (update: EditorUpdate) => void;
  onDone: () => void;
}

/** Moves or deletes the block that is being edited. */
export function BlockToolbar({
  state,
  location,
  updateState,
  onDone,
}: BlockToolbarProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { block } = location;

  function removeWithUndo(): void {
    updateState((previous) => removeBlock(previous, block.id));
    showToast({
      message: t(`editor.${block.kind}.deleted`),
      action: {
        label: t('editor.undo'),
        onPress: () => updateState((previous) => insertBlock(previous, location, block)),
      },
    });
  }

  return (
    <View
      role="toolbar"
      className="flex-row items-center gap-1 rounded-card border border-border bg-toolbar px-1.5 py-0.5">
      <IconButton
        icon="arrow-up"
        color="foreground"
        label={t('editor.moveUp')}
        disabled={!findMoveTarget(state, location, -1)}
        onPress={() => updateState((previous) => moveBlock(previous, block.id, -1))}
      />
      <IconButton
        icon="arrow-down"
        color="foreground"
        label={t('editor.moveDown')}
        disabled={!findMoveTarget(state, location, 1)}
        onPress={() => updateState((previous) => moveBlock(previous, block.id, 1))}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t(`editor.${block.kind}.delete`)}
        onPress={removeWithUndo}
      />
      <Button variant="text" label={t('editor.done')} onPress={onDone} className="ml-auto shrink" />
    </View>
  );
}
