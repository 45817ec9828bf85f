import { FUEL_KIND_LABELS } from '@/constants/entry-labels';

import { formatDate } from '../format/date-format';
import { formatNumber, getNumberFormat } from '../format/number-format';
import { formatMoney } from '../money';
import type { VolumeUnit } from '../units';
import type { ReceiptProposal } from './receipt-proposal';

interface ProposalFormat {
  locale: string;
  currency: string;
  /** The receipt's unit, which `proposal` omits where the form already has it. */
  volumeUnit: VolumeUnit | null;
}

/** Lists every proposed value as the owner reads it. */
export function listProposalLines(
  { vendor, date, costMinor, fuelKind, fuelVolume, fuelUnitPriceMilli }: ReceiptProposal,
  { locale, currency, volumeUnit }: ProposalFormat,
): { label: string; text: string }[] {
  const priceFormat = getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 3,
  });
  const lines = [
    { label: 'From', text: vendor },
    { label: 'Date', text: date && formatDate(date) },
    { label: 'Fuel', text: fuelKind && FUEL_KIND_LABELS[fuelKind] },
    { label: 'Volume', text: fuelVolume && `${formatNumber(fuelVolume, locale, 3)} ${volumeUnit}` },
    {
      label: 'Price',
      text: fuelUnitPriceMilli && `${priceFormat.format(fuelUnitPriceMilli / 1000)}/${volumeUnit}`,
    },
    { label: 'Total', text: costMinor && formatMoney({ costMinor, currency }, locale) },
  ];
  return lines.flatMap(({ label, text }) => (text ? { label, text } : []));
}
