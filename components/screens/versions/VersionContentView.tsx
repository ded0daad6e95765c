import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKey } from '~/api/model/document';
import type { DocumentVersion } from '~/api/model/version';
import { DocumentBody } from '~/components/shared/markdown/DocumentBody';
import { QueryView } from '~/components/shared/QueryView';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useVersion } from '~/hooks/useVersions';

import { ContentDiff, DiffLegend } from './ContentDiff';

const TAB_NAMES = ['changes', 'fullText'] as const;

interface VersionContentViewProps {
  documentKey: DocumentKey;
  version: DocumentVersion;
}

function VersionChanges({ documentKey, version }: VersionContentViewProps): ReactElement {
  return (
    <QueryView
      result={useVersion(documentKey, version.version - 1)}
      skeleton={<ListSkeleton rowCount={2} />}>
      {(previousVersion) => (
        <>
          <ContentDiff oldContent={previousVersion} newContent={version} />
          <DiffLegend />
        </>
      )}
    </QueryView>
  );
}

/** Shows what a version changed, or its full text. Version 1 has only the full text. */
export function VersionContentView({
  documentKey,
  version,
}: VersionContentViewProps): ReactElement {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('changes');

  if (version.version === 1) {
    return <DocumentBody body={version.body} />;
  }
  return (
    <>
      <SegmentedControl
        options={TAB_NAMES.map((value) => ({ value, label: t(`editor.version.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'changes' ? (
        <VersionChanges documentKey={documentKey} version={version} />
      ) : (
        <DocumentBody body={version.body} />
      )}
    </>
  );
}
