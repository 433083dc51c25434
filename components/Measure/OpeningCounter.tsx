import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/theme';

interface Props {
  name: string;
  /** How much wall each one takes up. */
  area: string;
  count: number;
  onChange: (count: number) => void;
}

/** Counts a room's doors or windows, of which there may be none. */
export function OpeningCounter({ name, area, count, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.names}>
        <Text variant="name">{name}</Text>
        <Text variant="detail" colour="muted">
          {t('measure.opening', { area })}
        </Text>
      </View>
      <Button
        label={t('common.fewer', { name })}
        icon="minus"
        layout="icon"
        variant="grey"
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Text variant="title" centred aria-live="polite" style={styles.count}>
        {count}
      </Text>
      <Button
        label={t('common.more', { name })}
        icon="plus"
        layout="icon"
        variant="add"
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 }, count: { minWidth: sizes.icon } });
