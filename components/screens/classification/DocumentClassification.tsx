import type { ReactElement } from 'react';

import type { GroupDocument } from '~/api/model/document';

export function DocumentClassification(_props: { document: GroupDocument }): ReactElement | null {
  return null;
}
