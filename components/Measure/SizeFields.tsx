import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { SHAPE_FIELDS, takesInches, type LengthUnit, type Shape } from '@/domain/sizes';
import type { Unit } from '@/domain/types';
import { useTextWidth } from '@/hooks/useTextWidth';
import { space } from '@/theme';

import { unitSymbol } from './measureText';
import type { TypedSizes } from './useParts';

interface Props {
  control: Control<TypedSizes>;
  shape: Shape;
  lengthUnit: LengthUnit;
  /** The line's, for a quantity that is typed as it is. */
  unit: Unit;
}

export function SizeFields({ control, shape, lengthUnit, unit }: Props) {
  const { t } = useTranslation();
  const flexBasis = useTextWidth(100);
  return (
    <Row wrap style={styles.fields}>
      {SHAPE_FIELDS[shape].map((field) => (
        <View key={field} style={[styles.size, { flexBasis }]}>
          <FormField
            control={control}
            name={`sizes.${field}`}
            label={t(`measure.fields.${field}`)}
            numeric
            suffix={field === 'quantity' ? unit : unitSymbol(lengthUnit, field === 'area' ? 2 : 1)}
          />
          {takesInches(field, lengthUnit) && (
            <FormField
              control={control}
              name={`inches.${field}`}
              label={t('measure.inchesOf', { name: t(`measure.fields.${field}`) })}
              hideLabel
              numeric
              suffix={t('measure.symbols.inches')}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  size: { flexGrow: 1, gap: space.xs },
});
