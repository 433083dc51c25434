import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { thingName } from '@/domain/sightings';
import { space } from '@/theme';

interface Props {
  path: string;
  number: number;
  labels: readonly string[];
}

export function PhotoHeading({ path, number, labels }: Props) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const title = t('common.photo', { number });
  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <PhotoTile path={path} caption={title} onPress={() => setEnlarged(true)} />
        <View style={styles.text}>
          <Text variant="title" role="heading">
            {t('review.jobsFromPhoto', { count: labels.length, number })}
          </Text>
          <Text colour="slate">{labels.map(thingName).join(', ')}</Text>
        </View>
      </Row>
      {enlarged && <PhotoViewer path={path} title={title} onClose={() => setEnlarged(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.l, padding: space.m },
  row: { gap: space.l },
  text: { flex: 1, gap: space.xs },
});
