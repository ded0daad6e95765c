/** Joins the truthy arguments. Their order does not decide which of two conflicting classes wins. */
export function joinClassNames(...classNames: (string | false | null | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
