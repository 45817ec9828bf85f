function normalizeVin(vin: string): string {
  return vin.replace(/[\s-]/g, '').toUpperCase();
}

/** Ignores case, spaces and hyphens. An absent VIN matches nothing. */
export function isSameVin(firstVin: string | null, secondVin: string | null): boolean {
  return (
    firstVin !== null && secondVin !== null && normalizeVin(firstVin) === normalizeVin(secondVin)
  );
}
