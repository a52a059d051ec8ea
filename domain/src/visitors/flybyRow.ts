import * as v from 'valibot';
import { ElementsSchema, PathSchema } from './path';
import { VisitorSchema, visitorFromFlyby, type Visitor } from './visitor';

const figures = VisitorSchema.entries;

const PASS_COLUMNS = [
  figures.id,
  figures.designation,
  figures.diameterMinM,
  figures.diameterMaxM,
  figures.approachAt,
  figures.missKm,
  figures.speedKmh,
  figures.hazardous,
  figures.source,
] as const;

const ORBIT_COLUMNS = [
  v.nullable(figures.firstObservedOn.wrapped),
  v.nullable(figures.periodDays.wrapped),
  v.nullable(v.tuple([PathSchema.entries.bearing, v.picklist([0, 1]), v.nullable(ElementsSchema)])),
] as const;

/** A visitor at its smallest: the figures from which the rest follows. With nothing known of its orbit, it stops short. */
export const FlybyRowSchema = v.union([v.tuple([...PASS_COLUMNS, ...ORBIT_COLUMNS]), v.tuple(PASS_COLUMNS)]);
export type FlybyRow = v.InferOutput<typeof FlybyRowSchema>;

export function rowOfVisitor(visitor: Visitor): FlybyRow {
  const { id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source } = visitor;
  const { firstObservedOn = null, periodDays = null, path } = visitor;
  const pass = [id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source] as const;
  if (!firstObservedOn && !periodDays && !path) return [...pass];
  return [
    ...pass,
    firstObservedOn,
    periodDays,
    path ? [path.bearing, path.clockwise ? 1 : 0, path.orbit ?? null] : null,
  ];
}

export function visitorOfRow(row: FlybyRow): Visitor {
  const [id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source, ...rest] = row;
  const [firstObservedOn, periodDays, path] = rest;
  return visitorFromFlyby({
    id,
    designation,
    diameterMinM,
    diameterMaxM,
    approachAt,
    missKm,
    speedKmh,
    hazardous,
    source,
    ...(firstObservedOn && { firstObservedOn }),
    ...(periodDays && { periodDays }),
    ...(path && { path: { bearing: path[0], clockwise: path[1] === 1, ...(path[2] && { orbit: path[2] }) } }),
  });
}
