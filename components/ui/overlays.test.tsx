import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { z } from 'zod';

import { renderWithTheme } from '~/tests/unit/renderWithTheme';

import { ActionSheet } from './ActionSheet';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { ToastOptions } from './overlay/types';
import { TextPromptSheet } from './TextPromptSheet';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

jest.mock('~/hooks/useErrorMessage', () => ({ useErrorMessage: () => () => 'Saving failed.' }));

jest.useFakeTimers();

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Runs the exit animation, then the native dismissal that starts after it. */
async function finishDismissal() {
  await advanceTime(300);
  await advanceTime(300);
}

describe('BottomSheet', () => {
  function SiblingSheets({ visibleName }: { visibleName: string }) {
    return ['First', 'Second'].map((name) => (
      <BottomSheet key={name} isVisible={name === visibleName} onClose={jest.fn()}>
        <AppText>{name}</AppText>
      </BottomSheet>
    ));
  }

  it('is presented only after a sibling has been dismissed', async () => {
    renderWithTheme(<SiblingSheets visibleName="First" />);

    screen.rerender(<SiblingSheets visibleName="Second" />);
    expect(screen.queryByText('Second')).toBeNull();

    await finishDismissal();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('reopens when it is shown during its own dismissal', async () => {
    renderWithTheme(<SiblingSheets visibleName="First" />);
    screen.rerender(<SiblingSheets visibleName="" />);
    await advanceTime(300);

    screen.rerender(<SiblingSheets visibleName="First" />);
    await finishDismissal();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it("calls onClose on Android's back button", () => {
    const onClose = jest.fn();
    renderWithTheme(
      <BottomSheet isVisible onClose={onClose}>
        <AppText>Content</AppText>
      </BottomSheet>
    );

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  function renderActionSheet() {
    const calls: string[] = [];
    renderWithTheme(
      <ActionSheet
        isVisible
        actions={[{ label: 'Share', icon: 'share', onPress: () => calls.push('share') }]}
        onClose={() => calls.push('close')}
      />
    );
    return calls;
  }

  it('does not run an action while it is still presented', async () => {
    const calls = renderActionSheet();

    await pressButton('Share');

    expect(calls).toEqual([]);
  });

  it('calls onClose and then the action once it is dismissed', async () => {
    const calls = renderActionSheet();

    await pressButton('Share');
    await finishDismissal();

    expect(calls).toEqual(['close', 'share']);
  });

  it('runs the action once when the dismissal is reported twice before a render', async () => {
    const calls = renderActionSheet();
    await pressButton('Share');
    await advanceTime(300);
    const { onDismiss } = screen.UNSAFE_getByType(Modal).props;

    act(() => {
      onDismiss();
      onDismiss();
    });

    expect(calls).toEqual(['close', 'share']);
  });
});

describe('TextPromptSheet', () => {
  function renderPrompt(typedText: string, onSubmit = jest.fn()) {
    const onClose = jest.fn();
    renderWithTheme(
      <TextPromptSheet
        isVisible
        title="Rename"
        label="Name"
        schema={z.string().trim().min(1, 'Enter a name.')}
        onSubmit={onSubmit}
        onClose={onClose}
      />
    );
    fireEvent.changeText(screen.getByLabelText('Name'), typedText);
    return { onSubmit, onClose };
  }

  it('submits the parsed text', async () => {
    const { onSubmit } = renderPrompt(' 민수 ');

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('민수');
  });

  it('shows the validation message for invalid text', async () => {
    renderPrompt(' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('keeps the text beside the error when onSubmit rejects', async () => {
    renderPrompt('민수', jest.fn().mockRejectedValue(new Error('unavailable')));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Saving failed.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('민수');
  });

  it('stays open when it is closed with typed text', async () => {
    const { onClose } = renderPrompt('민수');

    await pressButton('Close');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('discards typed text after a confirmation', async () => {
    const { onClose } = renderPrompt('민수');
    await pressButton('Close');

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('useConfirm', () => {
  function RemoveButton({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    const options = { title: 'Delete?', message: 'The audio is lost.', confirmLabel: 'Delete' };
    return <Button label="Remove" onPress={() => void confirm(options).then(onResult)} />;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (buttonName, expectedResult) => {
    const onResult = jest.fn();
    renderWithTheme(<RemoveButton onResult={onResult} />);

    await pressButton('Remove');
    await pressButton(buttonName);

    expect(onResult.mock.calls).toEqual([[expectedResult]]);
  });
});

describe('useToast', () => {
  function ToastButton(options: ToastOptions) {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast(options)} />;
  }

  it('hides the toast after its timeout', async () => {
    renderWithTheme(<ToastButton message="Copied" />);
    await pressButton('Show');
    const toast = screen.getByText('Copied');

    await advanceTime(3000);

    expect(toast).not.toBeOnTheScreen();
  });

  it('runs the action of the toast', async () => {
    const onUndo = jest.fn();
    renderWithTheme(<ToastButton message="Deleted" action={{ label: 'Undo', onPress: onUndo }} />);

    await pressButton('Show');
    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('draws the toast inside an open sheet', async () => {
    renderWithTheme(
      <BottomSheet isVisible onClose={jest.fn()}>
        <ToastButton message="Copied" />
      </BottomSheet>
    );

    await pressButton('Show');

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();
  });
});
