import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { contentLanguageSchema, spokenLanguageSchema } from '~/api/model/language';
import type { RecordingOptions } from '~/api/model/recording';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { useProjects } from '~/hooks/useClassification';

import { createProjectOptions } from './createProjectOptions';
import { TemplatePicker } from './TemplatePicker';

interface RecordingOptionsFieldsProps {
  groupId: string;
  options: RecordingOptions;
  onChange: (options: RecordingOptions) => void;
}

/** Template, project and languages. Expects a parent with the usual gap between cards. */
export function RecordingOptionsFields({
  groupId,
  options,
  onChange,
}: RecordingOptionsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: projects = [], isSynced } = useProjects(groupId);
  const [openField, setOpenField] = useState<keyof RecordingOptions | null>(null);
  const projectName = projects.find(({ id }) => id === options.projectId)?.name;

  function closeSheet(): void {
    setOpenField(null);
  }

  function changeOptions(changes: Partial<RecordingOptions>): void {
    const { translateTo, ...fields } = { ...options, ...changes };
    onChange({ ...fields, translateTo: translateTo === fields.language ? null : translateTo });
  }

  return (
    <>
      <TemplatePicker
        value={options.template}
        onChange={(template) => changeOptions({ template })}
      />
      <ListCard>
        <ListRow
          icon="folder"
          title={t('record.options.project')}
          value={projectName ?? t('common.none')}
          onPress={() => setOpenField('projectId')}
        />
        <ListRow
          icon="mic"
          title={t('record.options.language')}
          value={t(`common.languages.${options.language}`)}
          onPress={() => setOpenField('language')}
        />
        <ListRow
          icon="language"
          title={t('record.options.translateTo')}
          value={t(
            options.translateTo
              ? `common.languages.${options.translateTo}`
              : 'record.options.noTranslation'
          )}
          onPress={() => setOpenField('translateTo')}
        />
      </ListCard>

      <OptionSheet
        isVisible={openField === 'projectId'}
        title={t('record.options.project')}
        options={createProjectOptions(projects, t('common.none'))}
        value={options.projectId}
        onSelect={(projectId) => changeOptions({ projectId })}
        onClose={closeSheet}
        footer={
          isSynced && projects.length === 0 ? (
            <InlineNotice tone="info" message={t('record.options.noProjects')} />
          ) : undefined
        }
      />
      <OptionSheet
        isVisible={openField === 'language'}
        title={t('record.options.language')}
        options={spokenLanguageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={options.language}
        onSelect={(language) => changeOptions({ language })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openField === 'translateTo'}
        title={t('record.options.translateTo')}
        options={[
          { value: null, label: t('record.options.noTranslation') },
          ...contentLanguageSchema.options
            .filter((value) => value !== options.language)
            .map((value) => ({ value, label: t(`common.languages.${value}`) })),
        ]}
        value={options.translateTo}
        onSelect={(translateTo) => changeOptions({ translateTo })}
        onClose={closeSheet}
        footer={<InlineNotice tone="info" message={t('record.options.translationHint')} />}
      />
    </>
  );
}
