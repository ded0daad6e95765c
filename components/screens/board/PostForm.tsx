import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type PostInput, postInputSchema, postKindSchema } from '~/api/model/post';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { AppText } from '~/components/ui/AppText';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { useValidatedForm } from '~/hooks/useValidatedForm';

interface PostFormProps {
  isNew?: boolean;
  initialInput: PostInput;
  onSave: (input: PostInput) => Promise<void>;
}

export function PostForm({ isNew = false, initialInput, onSave }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitProps } = useValidatedForm({
    schema: postInputSchema,
    defaultValues: initialInput,
    async onSubmit(input) {
      // Saving an unchanged post would mark it as edited.
      if (!isEqual(input, initialInput)) {
        await onSave(input);
      }
      disableGuard();
      navigation.goBack();
    },
  });
  const { control } = form;
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const kind = useController({ control, name: 'kind' });

  return (
    <FormScreen
      title={t(isNew ? 'board.postForm.newHeader' : 'board.postForm.editHeader')}
      onClose={() => navigation.goBack()}
      submitLabel={t(isNew ? 'board.postForm.submit' : 'common.save')}
      {...submitProps}>
      <SegmentedControl
        options={postKindSchema.options.map((value) => ({
          value,
          label: t(`board.kinds.${value}`),
        }))}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      {isNew && (
        <AppText variant="caption" color="muted" className="px-1">
          {t(`board.kindHints.${kind.field.value}`)}
        </AppText>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('board.postForm.title')}
        placeholder={t('board.postForm.titlePlaceholder')}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('board.postForm.body')}
        placeholder={t('board.postForm.bodyPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
