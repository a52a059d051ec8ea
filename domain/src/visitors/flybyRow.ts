import * as v from 'valibot';
import { VisitorSchema, visitorFromFlyby, type Visitor } from './visitor';

const figures = VisitorSchema.entries;

/** A visitor at its smallest: the figures from which the rest follows. */
export const FlybyRowSchema = v.tuple([
  figures.id,
  figures.designation,
  figures.diameterMinM,
  figures.diameterMaxM,
  figures.approachAt,
  figures.missKm,
  figures.speedKmh,
  figures.hazardous,
  figures.source,
]);
export type FlybyRow = v.InferOutput<typeof FlybyRowSchema>;

export function rowOfVisitor(visitor: Visitor): FlybyRow {
  const { id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source } = visitor;
  return [id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source];
}

export function visitorOfRow(row: FlybyRow): Visitor {
  const [id, designation, diameterMinM, diameterMaxM, approachAt, missKm, speedKmh, hazardous, source] = row;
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
  });
}
