import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { applyMeasurement, OPENING_AREAS, planMeasuring, SHAPE_FIELDS } from '@/domain/measuring';
import type { DecimalText, LineItem } from '@/domain/types';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useTextWidth } from '@/hooks/useTextWidth';
import { rules } from '@/i18n/rules';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';

import { MeasureResult } from './MeasureResult';
import { sizeText, unitSymbol } from './measureText';
import { OpeningCounter } from './OpeningCounter';

interface Props {
  line: LineItem;
  /** The list that holds `line`. Those of its job are filled in with it. */
  lines: readonly LineItem[];
  /** Takes the new quantities by line id. The dialog closes unless this resolves to false. */
  onApply: (quantities: Record<string, DecimalText>) => unknown;
  onClose: () => void;
}

const BLANK = { length: '', width: '', height: '', depth: '', area: '', quantity: '' };
const SIZES = z.record(z.string(), rules.quantity);
const LENGTH_UNITS = ['metres', 'feet'] as const;
const OPENINGS = ['doors', 'windows'] as const;

/** The one dialog for a length, an area or a room, which shows the quantities as the sizes are typed. */
export function MeasureForm({ line, lines, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lengthUnit = useAppSelector((state) => state.preferences.lengthUnit);
  const [plan] = useState(() => planMeasuring(line, lines));
  const [shape, setShape] = useState(plan.shapes[0]);
  const [openings, setOpenings] = useState({ doors: 1, windows: 1 });
  const { control, formState } = useRuledForm<Record<string, string>, unknown>(SIZES, BLANK);
  const flexBasis = useTextWidth(100);
  const typed = useWatch({ control });

  const fields = SHAPE_FIELDS[shape];
  const sizes = Object.fromEntries(
    fields.map((field) => [field, rules.quantity.safeParse(typed[field]).data]),
  );
  const outcome = applyMeasurement(plan, { shape, sizes, openings, lengthUnit });
  const result = typeof outcome === 'string' ? null : outcome;

  async function apply() {
    if (result && (await onApply(result.quantities)) !== false) onClose();
  }

  return (
    <Dialog
      title={t('measure.title', { name: plan.name })}
      unsaved={formState.isDirty}
      onClose={onClose}
      actions={<Button label={t('measure.apply')} variant="main" disabled={!result} onPress={apply} />}
    >
      {plan.shapes.length > 1 && (
        <Chips
          label={t('measure.shape')}
          hideLabel
          options={plan.shapes.map((value) => ({ value, label: t(`measure.shapes.${value}`) }))}
          value={shape}
          onChange={setShape}
        />
      )}
      {shape !== 'quantity' && (
        <Chips
          label={t('measure.lengthUnit')}
          hideLabel
          options={LENGTH_UNITS.map((value) => ({ value, label: t(`measure.lengthUnits.${value}`) }))}
          value={lengthUnit}
          onChange={(value) => dispatch(setPreferences({ lengthUnit: value }))}
        />
      )}
      <Row wrap style={styles.fields}>
        {fields.map((field) => (
          <FormField
            key={field}
            control={control}
            name={field}
            label={t(`measure.fields.${field}`)}
            numeric
            suffix={field === 'quantity' ? line.unit : unitSymbol(lengthUnit, field === 'area' ? 2 : 1)}
            style={{ flexGrow: 1, flexBasis }}
          />
        ))}
      </Row>
      {shape === 'room' &&
        OPENINGS.map((kind) => (
          <OpeningCounter
            key={kind}
            name={t(`measure.fields.${kind}`)}
            area={sizeText(OPENING_AREAS[kind], lengthUnit, 2)}
            count={openings[kind]}
            onChange={(count) => setOpenings({ ...openings, [kind]: count })}
          />
        ))}
      {(outcome === 'noWallLeft' || outcome === 'tooLarge') && (
        <Notice warning>{t(`measure.${outcome}`)}</Notice>
      )}
      <MeasureResult plan={plan} shape={shape} lengthUnit={lengthUnit} result={result} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
