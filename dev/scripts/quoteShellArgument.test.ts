import { execSync } from 'node:child_process';

import { quoteShellArgument } from './quoteShellArgument';

it.each(['two words', "the user's task", 'a|b "c" $HOME *', '회의록', ''])(
  'passes %j through a shell unchanged',
  (argument) => {
    const output = execSync(`printf '[%s]' ${quoteShellArgument(argument)}`, { encoding: 'utf8' });

    expect(output).toBe(`[${argument}]`);
  }
);
