import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeField } from '~/components/shared/DateTimeField';
import { FieldLabel } from '~/components/ui/FieldLabel';
import { Icon, type IconName } from '~/components/ui/Icon';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';

interface OptionalDateTimeFieldProps {
  label: string;
  addLabel: string;
  icon: IconName;
  value: Date | null;
  getDefaultValue: (now: Date) => Date;
  onChange: (value: Date | null) => void;
  errorMessage?: string;
}

/** A `DateTimeField` that is a single "add" row while it has no value. */
export function OptionalDateTimeField({
  label,
  addLabel,
  icon,
  value,
  getDefaultValue,
  onChange,
  errorMessage,
}: OptionalDateTimeFieldProps): ReactElement {
  if (value) {
    return (
      <DateTimeField
        label={label}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        errorMessage={errorMessage}
      />
    );
  }
  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <ListCard>
        <ListRow
          icon={icon}
          title={addLabel}
          trailing={<Icon name="add" size={20} color="muted" />}
          onPress={() => onChange(getDefaultValue(new Date()))}
        />
      </ListCard>
    </View>
  );
}
