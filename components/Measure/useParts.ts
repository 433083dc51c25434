import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  hasAnySize,
  SHAPE_FIELDS,
  takesInches,
  type Dimension,
  type LengthUnit,
  type Measuring,
  type Shape,
} from '@/domain/sizes';
import { useRuledForm } from '@/hooks/useRuledForm';
import { rules } from '@/i18n/rules';

export type TypedSizes = Record<'sizes' | 'inches', Record<string, string>>;

const BLANK = { length: '', width: '', height: '', depth: '', area: '', quantity: '' };
const USUAL_OPENINGS = { doors: 1, windows: 1 };

const only = (fields: readonly Dimension[], typed: Record<string, string>) =>
  Object.fromEntries(fields.map((field) => [field, typed[field]]));

/** The rooms, areas or runs of one measurement: those that were put by, and the one being typed. */
export function useParts(shape: Shape, lengthUnit: LengthUnit) {
  const [earlier, setEarlier] = useState<Measuring[]>([]);
  const [openings, setOpenings] = useState(USUAL_OPENINGS);
  const { control, formState, reset } = useRuledForm<TypedSizes, TypedSizes>(rules.sizes, {
    sizes: BLANK,
    inches: BLANK,
  });
  const [sizes, inches] = useWatch({ control, name: ['sizes', 'inches'] });

  // A field that another shape or unit showed may still hold text.
  const fields = SHAPE_FIELDS[shape];
  const inchFields = fields.filter((field) => takesInches(field, lengthUnit));
  const { data } = rules.sizes.safeParse({ sizes: only(fields, sizes), inches: only(inchFields, inches) });
  const current = data && { ...data, shape, openings, lengthUnit };
  const parts = current ? [...earlier, current].filter(hasAnySize) : [];

  return {
    control,
    openings,
    setOpenings,
    earlier,
    /** Empty while a field is invalid. */
    parts,
    unsaved: formState.isDirty || earlier.length > 0,
    startAnother() {
      setEarlier(parts);
      setOpenings(USUAL_OPENINGS);
      reset();
    },
    remove: (part: Measuring) => setEarlier(earlier.filter((other) => other !== part)),
  };
}
