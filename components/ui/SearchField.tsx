import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { joinClassNames } from './joinClassNames';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = inputProps;

  return (
    <View
      className={joinClassNames('flex-row items-center rounded-card bg-surface pl-3.5', className)}>
      <Icon name="search" size={19} color="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] min-w-0 flex-1 p-2"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="muted"
          label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
