/** Quotes `argument` so that a POSIX shell reads it as one literal word. */
export function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", String.raw`'\''`)}'`;
}
