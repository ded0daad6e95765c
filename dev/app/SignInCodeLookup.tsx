import { type ReactElement, useState } from 'react';

import { TextField } from '~/components/ui/TextField';
import { useAction } from '~/hooks/useAction';

import { getDevOrigin } from '../config';
import { fetchMail } from '../mediaServer/deliveries';
import { DEV_HOST } from './devSettings';

export function SignInCodeLookup(): ReactElement {
  const [hint, setHint] = useState('Enter the address, then press Enter.');
  const lookup = useAction(async (address: string) => {
    const messages = await fetchMail(getDevOrigin('media', DEV_HOST), address.trim().toLowerCase());
    setHint(messages.at(-1)?.text.split('\n')[0] ?? 'No mail has been sent to this address.');
  });

  return (
    <TextField
      label="Last sign-in code for"
      inputMode="email"
      autoCapitalize="none"
      hint={hint}
      errorMessage={lookup.errorMessage}
      onSubmitEditing={({ nativeEvent }) => lookup.runAction(nativeEvent.text)}
    />
  );
}
