import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createGroupCallable, groupInputSchema, groupTypeSchema } from '~/api/model/group';
import { GROUP_TYPE_ICONS } from '~/components/shared/groupTypeIcons';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { OptionTile } from '~/components/ui/OptionTile';
import { OptionTileGrid } from '~/components/ui/OptionTileGrid';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useCallable } from '~/hooks/useCallable';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useIsOnline } from '~/hooks/useRuntime';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import type { ScreenProps } from '~/navigation/routes';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const groupId = useGeneratedId();
  const createGroup = useCallable(createGroupCallable);
  const { form, submitProps } = useValidatedForm({
    schema: groupInputSchema,
    defaultValues: { name: '', type: 'company' },
    async onSubmit(input) {
      await createGroup({ ...input, groupId });
      disableGuard();
      navigation.replace('GroupHome', { groupId });
    },
  });
  const { disableGuard } = useDiscardGuard(Boolean(form.formState.dirtyFields.name));
  const { field: typeField } = useController({ control: form.control, name: 'type' });

  return (
    <FormScreen
      title={t('groups.create.header')}
      onClose={() => navigation.goBack()}
      submitLabel={t('groups.create.submit')}
      isSubmitDisabled={!isOnline}
      {...submitProps}>
      <NetworkRequiredNotice />
      <FormTextField
        control={form.control}
        name="name"
        label={t('groups.create.name')}
        placeholder={t('groups.create.namePlaceholder')}
        returnKeyType="done"
      />
      <SectionHeader title={t('groups.create.type')} />
      <OptionTileGrid label={t('groups.create.type')}>
        {groupTypeSchema.options.map((type) => (
          <OptionTile
            key={type}
            icon={GROUP_TYPE_ICONS[type]}
            title={t(`groups.types.${type}`)}
            description={t(`groups.typeDescriptions.${type}`)}
            isSelected={type === typeField.value}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </OptionTileGrid>
    </FormScreen>
  );
}
