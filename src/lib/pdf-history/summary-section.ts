import { formatDate } from '../format/date-format';
import { getMeterLabel, listCoachMeters } from '../readings/meter-labels';
import { describeCoach } from '../records/coach';
import { formatReading, type Meter } from '../units';
import { html } from './markup';
import type { ServiceHistory } from './service-history';

const METER_NAMES: Record<Meter, string> = {
  odometer: 'odometer',
  genHours: 'generator hour meter',
};

function renderReading({ coach, readings }: ServiceHistory, meter: Meter, locale: string) {
  const reading = readings[meter];
  const formatValue = (value: number) => formatReading(value, meter, coach.unit, locale);
  return html`<div>
    <dt>${getMeterLabel(meter, coach)}</dt>
    <dd>${reading ? formatValue(reading.value) : 'Not recorded'}</dd>
    ${reading && html`<dd class="detail">As of ${formatDate(reading.date)}</dd>`}
    ${reading && reading.meterIndex > 0 && html`<dd class="detail">${formatValue(reading.lifetimeValue)} with earlier meters</dd>`}
  </div>`;
}

function renderReplacements({ coach, meterEvents }: ServiceHistory, meter: Meter, locale: string) {
  const formatValue = (value: number) => formatReading(value, meter, coach.unit, locale);
  return meterEvents[meter]
    .filter(({ source }) => source === 'replacement')
    .map(({ date, value, replacedValue }) => {
      const statement = `The ${METER_NAMES[meter]} was replaced on ${formatDate(date)}.`;
      const values = `The old meter read ${formatValue(replacedValue ?? 0)}, and the new one started at ${formatValue(value)}.`;
      return html`<p class="notice"><strong>${statement}</strong> ${values}</p>`;
    });
}

/** The coach, its VIN, its current readings and any replaced meters. */
export function renderSummary(history: ServiceHistory, locale: string) {
  const { coach, today } = history;
  const meters = listCoachMeters(coach);
  return html`<header>
      <p class="eyebrow">Service history · ${formatDate(today)}</p>
      <h1>${coach.name}</h1>
      <p class="subtitle">${describeCoach(coach)}</p>
    </header>
    <dl>
      <div>
        <dt>VIN</dt>
        <dd>${coach.vin ?? 'Not recorded'}</dd>
      </div>
      ${meters.map((meter) => renderReading(history, meter, locale))}
    </dl>
    ${meters.map((meter) => renderReplacements(history, meter, locale))}`;
}
