import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/domain/draft';
import { tickJobs, tickLine } from '@/domain/draftEdits';
import { draftEntries, tickOf, type DraftOutcome } from '@/domain/draftLines';
import { lineTotal } from '@/domain/totals';
import { money } from '@/i18n/format';
import { space } from '@/theme';

import { useReview } from './reviewContext';

interface Props {
  draft: Draft;
  repeats: DraftOutcome['repeats'];
}

/** Stays under the title, however long the draft is. */
export function DraftTools({ draft, repeats }: Props) {
  const { t } = useTranslation();
  const { currency, edit } = useReview();
  const [callOut] = draft.extras;
  const jobs = draftEntries(draft).flatMap(({ job }) => (job.inEstimate ? [] : job));
  const anyTicked = jobs.some((job) => tickOf(job, repeats));
  const jobIds = jobs.map(({ id }) => id);
  return (
    <Row wrap spread style={styles.tools}>
      {callOut && !repeats[callOut.id] ? (
        <Checkbox
          label={t('review.callOut')}
          checked={callOut.ticked}
          onChange={(ticked) => edit(tickLine(callOut, ticked))}
        >
          <Text variant="name">{t('review.callOut')}</Text>
          <Text colour="slate">{money(lineTotal(callOut), currency)}</Text>
        </Checkbox>
      ) : (
        <Notice icon="check">{t('review.callOutIncluded')}</Notice>
      )}
      {jobs.length > 1 && (
        <Button
          label={t(anyTicked ? 'review.untickAll' : 'review.tickAll')}
          variant="plain"
          onPress={() => edit(tickJobs(jobIds, !anyTicked))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { paddingLeft: space.l, rowGap: 0 } });
