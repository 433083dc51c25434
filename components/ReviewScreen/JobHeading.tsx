import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/ui/ConfidenceBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { DraftEntry } from '@/domain/draftLines';
import { thingName } from '@/domain/sightings';

interface Props {
  entry: DraftEntry;
}

/** The job's name, over what was seen and how surely. */
export function JobHeading({ entry: { suggestion, job } }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="title">{job.name}</Text>
      <Row wrap style={styles.facts}>
        <Text variant="detail" colour="slate">
          {t('review.thingSeen', { thing: thingName(suggestion.label), count: suggestion.count })}
        </Text>
        <ConfidenceBadge confidence={suggestion.confidence} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 }, facts: { rowGap: 0 } });
