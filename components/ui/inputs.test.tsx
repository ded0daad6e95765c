import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { z } from 'zod';

import { renderWithTheme } from '~/tests/unit/renderWithTheme';

import { CodeInput } from './CodeInput';
import { Composer } from './Composer';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';

describe('FormTextField', () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(z.object({ name: z.string().min(1, 'Enter a name.') })),
      defaultValues: { name: '' },
    });
    return (
      <FormScreen title="New group" submitLabel="Create" onSubmit={handleSubmit(jest.fn())}>
        <FormTextField control={control} name="name" label="Name" />
      </FormScreen>
    );
  }

  it('shows the validation message of its field', async () => {
    renderWithTheme(<NameForm />);

    fireEvent.press(screen.getByRole('button', { name: 'Create' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('CodeInput', () => {
  it.each([
    ['alphanumeric', ' ab3-d ef', 'AB3DEF'],
    ['numeric', 'Code: 123 4567', '123456'],
  ] as const)('normalises a pasted %s code', (format, pastedText, expectedCode) => {
    const onChangeText = jest.fn();
    renderWithTheme(
      <CodeInput label="Code" value="" cellCount={6} format={format} onChangeText={onChangeText} />
    );

    fireEvent.changeText(screen.getByLabelText('Code'), pastedText);

    expect(onChangeText).toHaveBeenCalledWith(expectedCode);
  });
});

describe('Composer', () => {
  function renderComposer(draft: string, disabledReason?: string) {
    const onSend = jest.fn();
    function ChatComposer() {
      const [value, setValue] = useState(draft);
      function sendMessage(text: string) {
        onSend(text);
        setValue('');
      }
      return (
        <Composer
          placeholder="Message"
          value={value}
          disabledReason={disabledReason}
          onChangeText={setValue}
          onSend={sendMessage}
        />
      );
    }
    renderWithTheme(<ChatComposer />);
    return onSend;
  }

  /** Replays a send during composition: the IME commits `finalText` as the focus moves. */
  function sendDuringComposition(finalText: string) {
    jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValueOnce(true);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.changeText(screen.getByLabelText('Message'), finalText);
    fireEvent(
      screen.getByTestId('composition-end-input', { includeHiddenElements: true }),
      'focus'
    );
  }

  it('sends the trimmed text', () => {
    const onSend = renderComposer(' 안녕하세요\n');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onSend.mock.calls).toEqual([['안녕하세요']]);
  });

  it('sends the syllable that was still being composed', () => {
    const onSend = renderComposer('안녕하세ㅇ');

    sendDuringComposition('안녕하세요');

    expect(onSend.mock.calls).toEqual([['안녕하세요']]);
  });

  it('is empty after a send during composition', () => {
    renderComposer('안녕하세ㅇ');

    sendDuringComposition('안녕하세요');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('disables sending for whitespace', () => {
    renderComposer(' \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('disables sending while it has a disabledReason', () => {
    renderComposer('Hello', "You're offline.");

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
