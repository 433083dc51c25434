import type Decimal from 'decimal.js';

import { Exact } from './exact';
import type { RoomPart } from './jobs';
import type { DecimalText } from './types';

export const LENGTH_UNITS = ['metres', 'feet'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** What each way of measuring asks for. `quantity` is typed in the line's own unit. */
export const SHAPE_FIELDS = {
  length: ['length'],
  area: ['length', 'width'],
  room: ['length', 'width', 'height'],
  knownArea: ['area'],
  volume: ['length', 'width', 'depth'],
  quantity: ['quantity'],
} as const;

export type Shape = keyof typeof SHAPE_FIELDS;
export type Dimension = (typeof SHAPE_FIELDS)[Shape][number];

export const METRES_IN: Record<LengthUnit, DecimalText> = { metres: '1', feet: '0.3048' };
const METRES_IN_INCH = '0.0254';

/** The wall that a usual opening takes up, in m². */
export const OPENING_AREAS = { doors: '1.95', windows: '1.39' } as const;

/** One room, area or run, as it was measured. */
export interface Measuring {
  shape: Shape;
  sizes: Partial<Record<Dimension, DecimalText>>;
  /** Added to the sizes that `takesInches`. */
  inches: Partial<Record<Dimension, DecimalText>>;
  openings: Record<keyof typeof OPENING_AREAS, number>;
  lengthUnit: LengthUnit;
}

export const takesInches = (field: Dimension, lengthUnit: LengthUnit) =>
  lengthUnit === 'feet' && field !== 'area' && field !== 'quantity';

const metresOf = ({ sizes, inches, lengthUnit }: Measuring, field: Dimension) =>
  new Exact(sizes[field] ?? 0)
    .times(METRES_IN[lengthUnit])
    .plus(new Exact(inches[field] ?? 0).times(METRES_IN_INCH));

export const hasEverySize = (measuring: Measuring) =>
  SHAPE_FIELDS[measuring.shape].every((field) => metresOf(measuring, field).gt(0));

export const hasAnySize = (measuring: Measuring) =>
  SHAPE_FIELDS[measuring.shape].some((field) => metresOf(measuring, field).gt(0));

/** In m, m² or m³. A room gives its walls unless `roomPart` is named, and its openings can leave those below zero. */
export function measurementOf(measuring: Measuring, roomPart?: RoomPart): Decimal {
  const { shape, sizes, openings, lengthUnit } = measuring;
  const metres = (field: Dimension) => metresOf(measuring, field);
  const cutOut = (kind: keyof typeof openings) => new Exact(OPENING_AREAS[kind]).times(openings[kind]);
  const floor = metres('length').times(metres('width'));
  const perimeter = metres('length').plus(metres('width')).times(2);
  return {
    length: metres('length'),
    area: floor,
    room: perimeter.times(metres('height')).minus(cutOut('doors')).minus(cutOut('windows')),
    ceiling: floor,
    perimeter,
    knownArea: metres('area').times(METRES_IN[lengthUnit]),
    volume: floor.times(metres('depth')),
    quantity: new Exact(sizes.quantity ?? 0),
  }[roomPart ?? shape];
}
