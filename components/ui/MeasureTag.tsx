import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colours, radii, sizes, space } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  name: string;
  onPress: () => void;
}

/** Marks a line whose quantity is still a placeholder. */
export function MeasureTag({ name, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Tappable aria-label={t('common.measureNamed', { name })} onPress={onPress} style={styles.target}>
      <Row style={styles.tag}>
        <Icon name="tape-measure" colour="amber" size={sizes.smallIcon} />
        <Text variant="figure" colour="amber">
          {t('common.measure')}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  tag: {
    gap: space.xs,
    padding: space.s,
    borderWidth: 1,
    borderColor: colours.amber,
    borderRadius: radii.card,
    backgroundColor: colours.notice,
  },
});
