import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import type { Project } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { loadReview } from '@/redux/reviewThunks';

import { DraftReview } from './DraftReview';
import { NoSuggestions } from './NoSuggestions';

interface Props {
  project: Project;
}

export function ReviewScreen({ project }: Props) {
  const { t } = useTranslation();
  const { id } = project;
  const { data: review, error, retry } = useLoaded(useCallback(() => loadReview(id), [id]));

  if (review && review.draft.suggestions.length > 0) return <DraftReview project={project} review={review} />;
  return (
    <Screen title={t('review.title')} subtitle={project.title}>
      <ScrollBody>
        {review ? (
          <NoSuggestions projectId={id} review={review} />
        ) : (
          <LoadState error={error} retry={retry} />
        )}
      </ScrollBody>
    </Screen>
  );
}
