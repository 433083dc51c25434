import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { applyMeasurement, planMeasuring } from '@/domain/measuring';
import { LENGTH_UNITS, OPENING_AREAS } from '@/domain/sizes';
import type { DecimalText, LineItem } from '@/domain/types';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { setPreferences } from '@/redux/preferencesSlice';

import { MeasureResult } from './MeasureResult';
import { sizeText } from './measureText';
import { OpeningCounter } from './OpeningCounter';
import { PartRow } from './PartRow';
import { SizeFields } from './SizeFields';
import { useParts } from './useParts';

interface Props {
  line: LineItem;
  /** The list that holds `line`. Those of its job are filled in with it. */
  lines: readonly LineItem[];
  /** Takes the new quantities by line id. The dialog closes unless this resolves to false. */
  onApply: (quantities: Record<string, DecimalText>) => unknown;
  onClose: () => void;
}

const OPENINGS = ['doors', 'windows'] as const;

/** The one dialog for lengths, areas or rooms, which shows the quantities as the sizes are typed. */
export function MeasureForm({ line, lines, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lengthUnit = useAppSelector((state) => state.preferences.lengthUnit);
  const [plan] = useState(() => planMeasuring(line, lines));
  const [shape, setShape] = useState(plan.shapes[0]);
  const { control, openings, setOpenings, earlier, parts, unsaved, startAnother, remove } = useParts(
    shape,
    lengthUnit,
  );

  // Litres typed as they are cannot be added to an area.
  const shapes = plan.shapes.filter((offered) => offered !== 'quantity' || earlier.length === 0);
  const outcome = applyMeasurement(plan, parts);
  const result = typeof outcome === 'string' ? null : outcome;

  async function apply() {
    if (result && (await onApply(result.quantities)) !== false) onClose();
  }

  return (
    <Dialog
      title={t('measure.title', { name: plan.name })}
      unsaved={unsaved}
      onClose={onClose}
      actions={<Button label={t('measure.apply')} variant="main" disabled={!result} onPress={apply} />}
    >
      {shapes.length > 1 && (
        <Chips
          label={t('measure.shape')}
          hideLabel
          options={shapes.map((value) => ({ value, label: t(`measure.shapes.${value}`) }))}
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
      <SizeFields control={control} shape={shape} lengthUnit={lengthUnit} unit={line.unit} />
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
      {shape !== 'quantity' && (
        <Button
          label={t(`measure.another.${shape}`)}
          icon="plus"
          disabled={!result || parts.length === earlier.length}
          onPress={startAnother}
        />
      )}
      {earlier.map((part, index) => (
        <PartRow
          key={index}
          part={part}
          number={index + 1}
          lengthUnit={lengthUnit}
          onRemove={() => remove(part)}
        />
      ))}
      <MeasureResult plan={plan} shape={shape} lengthUnit={lengthUnit} result={result} />
    </Dialog>
  );
}
