import { useTranslation } from 'react-i18next';

import { getDocumentsQuery } from '~/api/service/documents';
import { selectQuestionTopics, SUGGESTED_QUESTION_COUNT } from '~/lib/search/selectQuestionTopics';

import { useMemberships } from './useGroups';
import { useQueries } from './useQuery';

interface SuggestedQuestions {
  questions: string[];
  /** `true` once the scope is known to have no document. */
  hasNoDocuments: boolean;
}

/** Suggests questions about the newest documents of a group, or of all groups for `null`. */
export function useSuggestedQuestions(groupId: string | null): SuggestedQuestions {
  const { t } = useTranslation();
  const { data: memberships } = useMemberships();
  const groupIds = groupId === null ? memberships?.map((member) => member.groupId) : [groupId];
  const { data: documents } = useQueries(
    groupIds?.map((id) => ({ ...getDocumentsQuery(id), limit: SUGGESTED_QUESTION_COUNT })) ?? null
  );
  const questions = selectQuestionTopics(documents ?? []).map(({ topic, template }) =>
    t(`search.ask.suggestions.${template}`, { topic })
  );
  return { questions, hasNoDocuments: documents?.length === 0 };
}
