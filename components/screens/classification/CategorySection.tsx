import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_NAME_SCHEMAS, type CategoryKind } from '~/api/model/classification';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useSession } from '~/hooks/useSession';
import { generateId } from '~/platform/backend';

import { type Category, CategoryRow } from './CategoryRow';
import { SectionIntroduction } from './SectionIntroduction';
import { useUpdateClassification } from './useUpdateClassification';

interface CategorySectionProps {
  groupId: string;
  kind: CategoryKind;
  categories: Category[];
  canEdit: boolean;
}

/** Lists the group's projects or its tags. */
export function CategorySection({
  groupId,
  kind,
  categories,
  canEdit,
}: CategorySectionProps): ReactElement {
  const { t } = useTranslation();
  const { backend } = useSession();
  const updateClassification = useUpdateClassification(groupId);
  // A new category has an empty name.
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);

  return (
    <>
      <SectionIntroduction
        title={t(`classification.${kind}.title`)}
        description={t(`classification.${kind}.description`)}
      />
      <ListCard>
        {categories.map((category) => (
          <CategoryRow
            key={category.id}
            groupId={groupId}
            kind={kind}
            category={category}
            canEdit={canEdit}
            onRename={() => setEditedCategory(category)}
          />
        ))}
        {canEdit && (
          <ListRow
            icon="add-circle"
            title={t(`classification.${kind}.add`)}
            trailing={null}
            onPress={() => setEditedCategory({ id: generateId(backend), name: '' })}
          />
        )}
        {!canEdit && categories.length === 0 && (
          <ListRow disabled title={t(`classification.${kind}.empty`)} />
        )}
      </ListCard>
      <TextPromptSheet
        isVisible={editedCategory !== null}
        title={t(`classification.${kind}.${editedCategory?.name ? 'rename' : 'add'}`)}
        label={t(`classification.${kind}.nameLabel`)}
        placeholder={t(`classification.${kind}.placeholder`)}
        initialValue={editedCategory?.name}
        schema={CATEGORY_NAME_SCHEMAS[kind]}
        onSubmit={(name) =>
          editedCategory &&
          updateClassification({ action: 'save', kind, id: editedCategory.id, name })
        }
        onClose={() => setEditedCategory(null)}
      />
    </>
  );
}
