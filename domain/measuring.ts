import type Decimal from 'decimal.js';

import { BUILT_IN, findJob } from './builtInCatalogue';
import { Exact } from './exact';
import type { Job, JobLine, MeasureKind, RoomPart } from './jobs';
import { LIMITS } from './limits';
import { MEASURED_UNITS, withQuantity } from './lineItems';
import { hasEverySize, measurementOf, type Measuring, type Shape } from './sizes';
import type { DecimalText, LineItem, Unit } from './types';

type Rate = NonNullable<JobLine['measured']>;

/** The lines that one measurement fills in, and the ways to take it, most usual first. */
export interface MeasurePlan {
  name: string;
  shapes: readonly [Shape, ...Shape[]];
  targets: { line: LineItem; rate: Rate }[];
}

const ONE_TO_ONE: Rate = { factor: '1', coverage: '1' };
const BOUGHT_WHOLE: readonly Unit[] = ['L', 'kg', 'each'];

const JOB_SHAPES: Record<MeasureKind, MeasurePlan['shapes']> = {
  length: ['length'],
  area: ['area', 'room', 'knownArea'],
  walls: ['room', 'area', 'knownArea'],
  room: ['room'],
};

const UNIT_SHAPES: Partial<Record<Unit, MeasurePlan['shapes']>> = {
  m: JOB_SHAPES.length,
  'm²': JOB_SHAPES.area,
  'm³': ['volume', 'quantity'],
};

const rateIn = (job: Job, line: LineItem) =>
  job.lines.find(({ item }) => item === line.catalogueItemId)?.measured;

function measuredJobOf(line: LineItem): Job | undefined {
  const job = line.jobId === null ? undefined : findJob(line.jobId);
  return job && rateIn(job, line) && job;
}

/** A line that follows its job's measurement, if there is one. */
export const measurableLine = (lines: readonly LineItem[]) => lines.find(measuredJobOf);

export const canBeMeasured = (line: LineItem) =>
  MEASURED_UNITS.includes(line.unit) || measuredJobOf(line) !== undefined;

function planForJob(line: LineItem, lines: readonly LineItem[]): MeasurePlan | null {
  const job = measuredJobOf(line);
  if (!job?.measure) return null;
  const ofJob = lines.filter(({ jobId }) => jobId === job.id);
  // Two rooms may each have the job, and the second wall paint goes with the second labour.
  const turnOf = ({ id, catalogueItemId }: LineItem) =>
    ofJob.filter((other) => other.catalogueItemId === catalogueItemId).findIndex((other) => other.id === id);
  const targets = ofJob.flatMap((other) => {
    const rate = rateIn(job, other);
    return rate && turnOf(other) === turnOf(line) ? [{ line: other, rate }] : [];
  });
  return { name: job.name, shapes: JOB_SHAPES[job.measure], targets };
}

function planForLine(line: LineItem): MeasurePlan {
  const plan = (shapes: MeasurePlan['shapes'], rate: Rate) => ({
    name: line.name,
    shapes,
    targets: [{ line, rate }],
  });
  const shapes = UNIT_SHAPES[line.unit];
  if (shapes) return plan(shapes, ONE_TO_ONE);
  // Paint from the catalogue covers as much as it does in a job.
  for (const job of BUILT_IN.jobs) {
    const rate = rateIn(job, line);
    if (rate && job.measure && job.measure !== 'room')
      return plan([...JOB_SHAPES[job.measure], 'quantity'], rate);
  }
  return plan(['quantity'], ONE_TO_ONE);
}

/** How to measure `line`, which is one of `lines`. */
export const planMeasuring = (line: LineItem, lines: readonly LineItem[]) =>
  planForJob(line, lines) ?? planForLine(line);

function quantityFor(measurement: Decimal, { factor, coverage }: Rate, unit: Unit): Decimal {
  const exact = measurement.times(factor).dividedBy(coverage);
  return BOUGHT_WHOLE.includes(unit) ? exact.ceil() : Exact.max(exact.toDecimalPlaces(2), '0.01');
}

export interface Measured {
  /** In m, m² or m³. */
  measurement: DecimalText;
  /** By line id. */
  quantities: Record<string, DecimalText>;
}

/** The quantity of each of the plan's lines over all the parts, such as several rooms, or why there is none. */
export function applyMeasurement(
  plan: MeasurePlan,
  parts: readonly Measuring[],
): Measured | 'incomplete' | 'noWallLeft' | 'tooLarge' {
  if (!parts[0] || !parts.every(hasEverySize)) return 'incomplete';
  if (parts.some((part) => measurementOf(part).lte(0))) return 'noWallLeft';
  const sum = (roomPart?: RoomPart) => Exact.sum(...parts.map((part) => measurementOf(part, roomPart)));
  const quantities: Measured['quantities'] = {};
  for (const { line, rate } of plan.targets) {
    const quantity = parts[0].shape === 'quantity' ? sum() : quantityFor(sum(rate.of), rate, line.unit);
    if (quantity.gt(LIMITS.maxQuantity)) return 'tooLarge';
    quantities[line.id] = quantity.toString();
  }
  return { measurement: sum().toString(), quantities };
}

/** The line with its new quantity, or the same line if `quantities` has none for it. */
export function withMeasured<Line extends LineItem>(line: Line, quantities: Measured['quantities']): Line {
  const quantity = quantities[line.id];
  return quantity === undefined ? line : { ...line, ...withQuantity(line, quantity) };
}
