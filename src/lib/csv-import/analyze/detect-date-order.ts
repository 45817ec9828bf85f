/** Decides the order of day, month and year from all rows, never cell by cell. */
import { DATE_ORDERS, parseDateCell, type DateCandidates, type DateOrder } from '../cells/dates';

/** The distinct cells whose date depends on the order. */
export type DateEvidence = Map<string, DateCandidates>;

export interface DateNotation {
  /** Null where the owner must decide. */
  dateOrder: DateOrder | null;
  /** The orders under which every date exists. Empty where rows contradict each other. */
  possibleOrders: DateOrder[];
  /** A cell that the possible orders read differently, or null. */
  ambiguousDate: string | null;
}

function dependsOnOrder(candidates: DateCandidates, orders: readonly DateOrder[]): boolean {
  return new Set(orders.map((order) => candidates[order])).size > 1;
}

export function addDateEvidence(evidence: DateEvidence, cell: string): void {
  if (evidence.has(cell)) return;
  const candidates = parseDateCell(cell);
  if (dependsOnOrder(candidates, DATE_ORDERS)) evidence.set(cell, candidates);
}

/** `formatOrder` is what the format writes, and applies where the cells do not decide. */
export function resolveDateNotation(evidence: DateEvidence, formatOrder?: DateOrder): DateNotation {
  const cells = [...evidence];
  const possibleOrders = DATE_ORDERS.filter((order) =>
    cells.every(([, candidates]) => candidates[order] !== null),
  );
  const [ambiguousDate = null] =
    cells.find(([, candidates]) => dependsOnOrder(candidates, possibleOrders)) ?? [];
  const dateOrder = ambiguousDate
    ? possibleOrders.find((order) => order === formatOrder)
    : possibleOrders[0];
  return { dateOrder: dateOrder ?? null, possibleOrders, ambiguousDate };
}
