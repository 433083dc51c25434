import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencyNotice } from '@/components/Templates/CurrencyNotice';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chips } from '@/components/ui/Chips';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import type { Draft } from '@/domain/draft';
import { chooseJob, tickJobs } from '@/domain/draftEdits';
import { tickOf, type DraftEntry, type DraftOutcome } from '@/domain/draftLines';
import { thingName } from '@/domain/sightings';
import { computeTotals } from '@/domain/totals';
import { money } from '@/i18n/format';
import { useAppDispatch } from '@/redux/hooks';
import { rememberJobChoice } from '@/redux/reviewThunks';
import { sizes, space } from '@/theme';
import { flushPendingEdits } from '@/utils/pendingEdits';

import { JobDetails } from './JobDetails';
import { JobHeading } from './JobHeading';
import { JobSummary } from './JobSummary';
import { useNamesStyle } from './layout';
import { useReview } from './reviewContext';

interface Props {
  entry: DraftEntry;
  jobs: Draft['jobs'];
  repeats: DraftOutcome['repeats'];
  startsOpen: boolean;
}

const AT_COST = { markupPct: '0', taxPct: '0' };

/** One thing seen. Folded and unticked, it is a single row of a checklist. */
export function JobCard({ entry, jobs, repeats, startsOpen }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { currency, edit } = useReview();
  const names = useNamesStyle();
  const [open, setOpen] = useState(startsOpen);
  const { suggestion, job, covered } = entry;
  const thing = thingName(suggestion.label);
  const settled = covered || job.inEstimate;
  const tick = !settled && tickOf(job, repeats);
  const own = job.lines.filter((line) => !repeats[line.id]);
  const counted = tick ? own.filter((line) => line.ticked) : own;
  const choices = suggestion.jobIds.flatMap((id) => jobs[id] ?? []);

  async function choose(jobId: string) {
    if (!(await flushPendingEdits())) return;
    edit(chooseJob(suggestion.label, jobId));
    await dispatch(rememberJobChoice(suggestion.choiceKey, jobId));
  }

  return (
    <Card role="group" aria-label={thing} style={styles.card}>
      <Row wrap style={styles.top}>
        {settled ? (
          <Row style={names}>
            <Icon name="check-circle-outline" colour="green" size={28} />
            <JobHeading entry={entry} />
          </Row>
        ) : (
          <Checkbox
            label={t('review.wholeJob', { thing, job: job.name })}
            checked={tick}
            onChange={(ticked) => edit(tickJobs([job.id], ticked))}
            style={names}
          >
            <JobHeading entry={entry} />
          </Checkbox>
        )}
        {(!settled || choices.length > 1) && (
          <Tappable
            aria-label={t('review.detailsOf', { job: job.name })}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.fold}
          >
            {!settled && (
              <Figure colour={tick ? 'ink' : 'muted'}>
                {money(computeTotals(counted, AT_COST).subtotal, currency)}
              </Figure>
            )}
            <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          </Tappable>
        )}
      </Row>
      {choices.length > 1 && (open || tick) ? (
        <Chips
          label={t('review.jobFor', { thing })}
          hideLabel
          scroll
          options={choices.map(({ id, name, templateCurrency }) => ({
            value: id,
            label: name,
            icon: templateCurrency ? 'content-copy' : undefined,
          }))}
          value={job.id}
          onChange={choose}
        />
      ) : null}
      {settled && (
        <Notice>{t(job.inEstimate ? 'review.repeats.estimate' : 'review.coveredByTemplate')}</Notice>
      )}
      {!settled && job.templateCurrency === currency && (
        <Notice icon="content-copy">{t('review.yourTemplate')}</Notice>
      )}
      {!settled && job.templateCurrency !== null && (
        <CurrencyNotice saved={job.templateCurrency} used={currency} />
      )}
      {!settled && open && <JobDetails key={job.id} entry={entry} repeats={repeats} />}
      {tick && !open ? <JobSummary jobName={job.name} lines={counted} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.s },
  top: { minHeight: sizes.touch, rowGap: 0, justifyContent: 'flex-end' },
  fold: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', maxWidth: '100%' },
});
