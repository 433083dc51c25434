import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { canBeMeasured } from '@/domain/measuring';
import type { LineItem } from '@/domain/types';
import { space } from '@/theme';

import type { LineActions } from './useLineActions';

export interface LineOptionsProps {
  line: LineItem;
  first: boolean;
  last: boolean;
  actions: LineActions;
  onMeasure: (line: LineItem) => void;
}

/** The buttons that stand in for dragging and swiping, and the way back to Measure. */
export function LineOptions({ line, first, last, actions, onMeasure }: LineOptionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.options}>
      <Row>
        <Button
          layout="stacked"
          style={styles.option}
          label={t('editor.moveUp')}
          icon="arrow-up"
          disabled={first}
          onPress={() => actions.moveBy(line.id, -1)}
        />
        <Button
          layout="stacked"
          style={styles.option}
          label={t('editor.moveDown')}
          icon="arrow-down"
          disabled={last}
          onPress={() => actions.moveBy(line.id, 1)}
        />
        <Button
          layout="stacked"
          style={styles.option}
          label={t('common.delete')}
          icon="delete-outline"
          variant="dangerTile"
          onPress={() => actions.remove(line)}
        />
      </Row>
      {!line.needsMeasure && canBeMeasured(line) && (
        <Button label={t('measure.again')} icon="tape-measure" onPress={() => onMeasure(line)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: space.m, padding: space.m }, option: { flex: 1 } });
