import { compact } from 'es-toolkit';

import type { BodyBlock } from '../markdown/parseBlocks';

/** Returns the number, checkbox or bullet of a list item as text. */
export function getListMarker({ ordinal, isChecked }: BodyBlock): string {
  if (isChecked === undefined) {
    return ordinal ?? '•';
  }
  return compact([ordinal, isChecked ? '☑' : '☐']).join(' ');
}
