import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Template, templateSchema } from '~/api/model/template';
import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { joinClassNames } from '~/components/ui/joinClassNames';
import { OptionTile } from '~/components/ui/OptionTile';
import { OptionTileGrid } from '~/components/ui/OptionTileGrid';
import { PressableBox } from '~/components/ui/PressableBox';
import { SectionHeader } from '~/components/ui/SectionHeader';

import { TEMPLATE_ICONS } from './templateIcons';

interface SlimTileProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A one-line `OptionTile` for the last row, which keeps the record button on the screen. */
function SlimTile({ icon, title, description, isSelected, onPress }: SlimTileProps): ReactElement {
  return (
    <PressableBox
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center gap-2.5 rounded-card border-2 bg-surface py-2 pl-3.5 pr-2.5',
        isSelected ? 'border-accent' : 'border-surface'
      )}>
      <Icon name={icon} color="gradient" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={20} color="accent-text" />}
    </PressableBox>
  );
}

interface TemplatePickerProps {
  value: Template;
  onChange: (template: Template) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('record.options.template')} />
      <OptionTileGrid label={t('record.options.template')}>
        {templateSchema.options.map((template) => {
          const Tile = template === 'blank' ? SlimTile : OptionTile;
          return (
            <Tile
              key={template}
              icon={TEMPLATE_ICONS[template]}
              title={t(`common.templates.${template}`)}
              description={t(`record.templateDescriptions.${template}`)}
              isSelected={template === value}
              onPress={() => onChange(template)}
            />
          );
        })}
      </OptionTileGrid>
    </>
  );
}
