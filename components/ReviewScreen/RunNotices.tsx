import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { thingName } from '@/domain/sightings';
import type { Review } from '@/redux/reviewThunks';

interface Props {
  review: Review;
}

/** What the draft leaves out: photos that failed, and things that are another trade's work. */
export function RunNotices({ review: { run, draft } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {run.map(
        ({ id, analysis }, index) =>
          analysis === null && (
            <Notice key={id} warning>
              {t('review.failedPhoto', { number: index + 1 })}
            </Notice>
          ),
      )}
      {draft.outsideTrade.length > 0 && (
        <Notice icon="eye-outline">
          {t('review.outsideTrade', { things: draft.outsideTrade.map(thingName).join(', ') })}
        </Notice>
      )}
    </>
  );
}
