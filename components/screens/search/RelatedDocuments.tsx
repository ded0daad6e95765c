import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentKey } from '~/api/model/document';
import { TEMPLATE_ICONS } from '~/components/shared/templateIcons';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useRelatedDocuments } from '~/hooks/useRelatedDocuments';
import type { ScreenProps } from '~/navigation/routes';

export function RelatedDocuments({ groupId, documentId }: DocumentKey): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DocumentDetail'>['navigation']>();
  const formatDate = useDateFormatter();
  const documents = useRelatedDocuments(groupId, documentId);

  if (documents.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader title={t('search.related.title')} />
      <ListCard>
        {documents.map(({ id, title, template, createdAt }) => (
          <ListRow
            key={id}
            icon={TEMPLATE_ICONS[template]}
            title={title}
            subtitle={`${t(`common.templates.${template}`)} · ${formatDate(createdAt, 'date')}`}
            onPress={() => navigation.push('DocumentDetail', { groupId, documentId: id })}
          />
        ))}
      </ListCard>
    </View>
  );
}
