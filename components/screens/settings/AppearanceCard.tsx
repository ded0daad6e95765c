import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { interfaceLanguageSchema } from '~/api/model/language';
import { useToastAction } from '~/components/shared/useToastAction';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { MAX_TEXT_SCALE } from '~/components/ui/theme/typography';
import { useUpdateProfile } from '~/hooks/useProfile';
import { usePreferences } from '~/hooks/useRuntime';
import type { Preferences } from '~/stores/preferencesStore';

const THEMES = ['system', 'light', 'dark'] as const;

const TEXT_SIZES = [
  { name: 'small', value: 0.9 },
  { name: 'default', value: 1 },
  { name: 'large', value: 1.2 },
  { name: 'larger', value: 1.5 },
  { name: 'largest', value: MAX_TEXT_SCALE },
] as const;

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const updateProfile = useUpdateProfile();
  const [openSheet, setOpenSheet] = useState<'textSize' | 'language' | null>(null);

  const { runAction: savePreferences } = useToastAction(async (changes: Partial<Preferences>) => {
    await updatePreferences(changes);
    if (changes.language) {
      // The server writes pushes in the profile's language.
      await updateProfile({ language: changes.language });
    }
  });
  const textSizeOptions = TEXT_SIZES.map(({ name, value }) => ({
    value,
    label: t(`settings.textSize.${name}`),
  }));

  return (
    <>
      <ListCard>
        <SegmentedControl
          className="my-3"
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
        <ListRow
          icon="text"
          title={t('settings.textSize.title')}
          value={textSizeOptions.find(({ value }) => value === preferences.textScale)?.label}
          onPress={() => setOpenSheet('textSize')}
        />
        <ListRow
          icon="language"
          title={t('settings.language')}
          value={t(`common.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
      </ListCard>
      <OptionSheet<number>
        isVisible={openSheet === 'textSize'}
        title={t('settings.textSize.title')}
        options={textSizeOptions}
        value={preferences.textScale}
        onSelect={(textScale) => savePreferences({ textScale })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('settings.language')}
        options={interfaceLanguageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={preferences.language}
        onSelect={(language) => savePreferences({ language })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
