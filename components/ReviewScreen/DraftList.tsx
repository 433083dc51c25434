import { Fragment, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useScrollContentStyle } from '@/components/ui/Screen';
import { draftEntries, type DraftOutcome } from '@/domain/draftLines';
import type { Review } from '@/redux/reviewThunks';

import { DraftLineRow } from './DraftLineRow';
import { JobCard } from './JobCard';
import { PhotoHeading } from './PhotoHeading';
import { useReview } from './reviewContext';
import { RunNotices } from './RunNotices';

interface Props {
  review: Review;
  repeats: DraftOutcome['repeats'];
}

/** A longer draft starts folded, as a checklist. */
const MOST_OPEN_JOBS = 3;
/** About a screenful. The rest follows in the background, so that the draft appears at once. */
const FIRST_JOBS = 3;

export function DraftList({ review, repeats }: Props) {
  const { t } = useTranslation();
  const { currency } = useReview();
  const { run, draft } = review;
  const list = useRef<ScrollView>(null);
  const extrasSeen = useRef(draft.extras.length);
  const entries = draftEntries(draft);
  const shown = entries.slice(0, useDeferredValue(entries.length, FIRST_JOBS));
  const extras = draft.extras.filter((line, index) => index > 0 || (line.ticked && !repeats[line.id]));

  function revealNewExtra() {
    if (draft.extras.length > extrasSeen.current) list.current?.scrollToEnd();
    extrasSeen.current = draft.extras.length;
  }

  return (
    <ScrollView
      ref={list}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScrollContentStyle()}
      onContentSizeChange={revealNewExtra}
    >
      <Card>
        <Notice>{t('review.meaning')}</Notice>
        {currency !== 'USD' && <Notice icon="tag-outline">{t('review.typicalPrices')}</Notice>}
        <RunNotices review={review} />
      </Card>
      {run.map(({ id, filePath }, index) => {
        const cards = shown.filter(({ suggestion }) => suggestion.photoId === id);
        if (cards.length === 0) return null;
        const labels = draft.suggestions.filter(({ photoId }) => photoId === id).map(({ label }) => label);
        return (
          <Fragment key={id}>
            <PhotoHeading path={filePath} number={index + 1} labels={labels} />
            {cards.map((entry) => (
              <JobCard
                key={entry.suggestion.label}
                entry={entry}
                jobs={draft.jobs}
                repeats={repeats}
                startsOpen={entries.length <= MOST_OPEN_JOBS}
              />
            ))}
          </Fragment>
        );
      })}
      {extras.length > 0 && (
        <Card title={t('review.extras')}>
          {extras.map((line) => (
            <DraftLineRow key={line.id} line={line} confidence={null} repeat={repeats[line.id]} />
          ))}
        </Card>
      )}
    </ScrollView>
  );
}
