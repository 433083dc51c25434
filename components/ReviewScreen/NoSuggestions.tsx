import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppDispatch } from '@/redux/hooks';
import { finishReview, type Review } from '@/redux/reviewThunks';

import { RunNotices } from './RunNotices';

interface Props {
  projectId: string;
  review: Review;
}

const ICONS = {
  noPhotos: 'image-off-outline',
  allFailed: 'alert-circle-outline',
  nothingRecognised: 'image-search-outline',
} as const;

function reasonFor({ run }: Review): keyof typeof ICONS {
  if (run.length === 0) return 'noPhotos';
  return run.every(({ analysis }) => analysis === null) ? 'allFailed' : 'nothingRecognised';
}

export function NoSuggestions({ projectId, review }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reason = reasonFor(review);

  async function addManually() {
    await dispatch(finishReview(projectId, review));
    router.dismissTo(`/project/${projectId}`);
  }

  return (
    <EmptyState icon={ICONS[reason]} title={t(`review.${reason}`)} hint={t(`review.${reason}Hint`)}>
      <RunNotices review={review} />
      <Button label={t('review.addManually')} icon="playlist-plus" variant="main" onPress={addManually} />
      <Button
        label={t('review.backToPhotos')}
        icon="camera-outline"
        onPress={() => router.dismissTo(`/project/${projectId}/capture`)}
      />
    </EmptyState>
  );
}
