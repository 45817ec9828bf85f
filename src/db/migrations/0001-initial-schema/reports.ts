export const REPORTS_SCHEMA = `
-- These two cover the report totals, in the order of their GROUP BY. A query on either scans
-- all of the coach's rows, so other queries should not group by the same terms.
CREATE INDEX category_totals
  ON log_entries (coachId, categoryKey, type, currency, date, costMinor, nights);
CREATE INDEX month_totals
  ON log_entries (coachId, substr(date, 1, 7) || '-01', currency, date, categoryKey, costMinor);

CREATE INDEX fills_by_date
  ON log_entries (coachId, fuelKind, date, id, fuelVolume, fuelVolumeUnit, isPartialFill, hasMissedFill)
  WHERE type = 'fuel';
-- The fills that drop the open economy segment.
CREATE INDEX fill_restarts ON log_entries (coachId, fuelKind, date)
  WHERE type = 'fuel' AND (hasMissedFill OR fuelVolume IS NULL);

-- Finds the highest reading before a date with one seek for each year.
CREATE INDEX readings_by_year ON readings (coachId, meter, substr(date, 1, 4), lifetimeValue, date)
  WHERE isCorrected = 0;
`;
