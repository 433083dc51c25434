import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { setCount } from '@/domain/draftEdits';
import type { DraftEntry, DraftOutcome } from '@/domain/draftLines';
import { measurableLine } from '@/domain/measuring';

import { DraftLineRow } from './DraftLineRow';
import { INDENT } from './layout';
import { useReview } from './reviewContext';

interface Props {
  entry: DraftEntry;
  repeats: DraftOutcome['repeats'];
}

/** An open job: its count, and each line to tick and edit. */
export function JobDetails({ entry: { suggestion, job }, repeats }: Props) {
  const { t } = useTranslation();
  const { edit, measure } = useReview();
  const measurable = measurableLine(job.lines);
  return (
    <>
      {job.lines.some((line) => line.perJob !== null) && (
        <Row wrap spread style={styles.count}>
          <Text variant="label" colour="slate">
            {t('review.howMany')}
          </Text>
          <Stepper
            name={t('review.countOf', { job: job.name })}
            value={job.count}
            unit={t('review.times')}
            onChange={(count) => edit(setCount(suggestion.label, count))}
          />
        </Row>
      )}
      {job.lines.map((line) => (
        <DraftLineRow
          key={line.id}
          line={line}
          confidence={suggestion.confidence}
          repeat={repeats[line.id]}
        />
      ))}
      {measurable && !job.lines.some((line) => line.needsMeasure) && (
        <Button
          label={t('measure.again')}
          icon="tape-measure"
          variant="plain"
          onPress={() => measure(measurable)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ count: { paddingLeft: INDENT } });
