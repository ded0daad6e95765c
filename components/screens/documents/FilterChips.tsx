import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClassificationLink } from '~/components/shared/ClassificationLink';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { ProjectSheet } from '~/components/shared/ProjectSheet';
import { Chip } from '~/components/ui/Chip';
import { ChipRow } from '~/components/ui/ChipRow';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { useTags } from '~/hooks/useClassification';
import { DATE_PRESETS, type DatePreset } from '~/lib/documents/dateFilter';

import { DayRangeSheet } from './DayRangeSheet';
import { FILTER_NAMES, type FilterControls, type FilterName } from './useDocumentFilter';

interface FilterChipsProps {
  groupId: string;
  controls: FilterControls;
}

/** An inactive chip opens its options, and an active chip removes its filter. */
export function FilterChips({
  groupId,
  controls: { labels, updateSelection },
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags(groupId);
  const [openSheet, setOpenSheet] = useState<FilterName | 'dayRange' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectDateOption(option: DatePreset | 'dayRange'): void {
    if (option === 'dayRange') {
      setOpenSheet('dayRange');
    } else {
      updateSelection({ date: option });
    }
  }

  function renderChip(name: FilterName): ReactElement {
    const label = labels[name];
    return label === undefined ? (
      <Chip
        label={t(`documents.filter.${name}`)}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet(name)}
      />
    ) : (
      <Chip
        isSelected
        label={label}
        aria-label={t('documents.filter.remove', { label })}
        trailingIcon="close"
        onPress={() => updateSelection({ [name]: null })}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <View key={name} className="max-w-64">
            {renderChip(name)}
          </View>
        ))}
      </ChipRow>
      <ProjectSheet
        groupId={groupId}
        isVisible={openSheet === 'project'}
        value={null}
        nullLabel={t('documents.filter.allProjects')}
        onSelect={(project) => updateSelection({ project })}
        onClose={closeSheet}
      />
      <OptionSheet<DatePreset | 'dayRange'>
        isVisible={openSheet === 'date'}
        title={t('documents.filter.date')}
        options={[
          ...DATE_PRESETS.map((value) => ({
            value,
            label: t(`documents.filter.presets.${value}`),
          })),
          { value: 'dayRange', label: t('documents.filter.custom.title') },
        ]}
        value={null}
        onSelect={selectDateOption}
        onClose={closeSheet}
      />
      <DayRangeSheet
        isVisible={openSheet === 'dayRange'}
        onSelect={(date) => updateSelection({ date })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'tag'}
        title={t('documents.filter.tag')}
        options={[
          { value: null, label: t('documents.filter.allTags') },
          ...tags.map((tag) => ({ value: tag.id, label: formatTagLabel(tag) })),
        ]}
        value={null}
        onSelect={(tag) => updateSelection({ tag })}
        onClose={closeSheet}
        footer={<ClassificationLink groupId={groupId} onCloseSheet={closeSheet} />}
      />
    </>
  );
}
