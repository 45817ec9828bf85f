import type { AmountKind } from './amount-labels';
import type { LabelledAmount } from './labelled-amounts';

/** The labels that can name what was paid, the most reliable first. */
const TOTAL_KINDS: AmountKind[] = ['grandTotal', 'total', 'amountDue', 'cardPayment'];
/** Bounds the search in `canSumTo`, which takes 3^n steps. */
const MAX_TERM_COUNT = 7;

const TIP_SUGGESTION_PATTERN = /SUGGEST|TIP GUIDE|\d ?%/;
const BLANK_TIP_PATTERN = /^\W*(TIP|GRATUITY|POURBOIRE)[\W_]*$/;
const REFUND_PATTERN = /^\W*(REFUND|RETURN|CREDIT MEMO|VOID(ED)?|DECLINED)\W*$/;

/** Each term may be added, subtracted or left out, since discounts are often printed unsigned. */
function canSumTo(target: number, terms: number[]): boolean {
  if (target === 0) return true;
  const [term, ...otherTerms] = terms;
  if (term === undefined) return false;
  return [0, term, -term].some((signedTerm) => canSumTo(target - signedTerm, otherTerms));
}

/** Returns whether `total` is the earlier amount `base` plus the taxes, fees or tip between them. */
function isDerivedFrom(total: LabelledAmount, base: LabelledAmount, amounts: LabelledAmount[]) {
  const terms = amounts.slice(amounts.indexOf(base) + 1, amounts.indexOf(total));
  return canSumTo(
    total.amountMinor - base.amountMinor,
    terms.slice(-MAX_TERM_COUNT).map(({ amountMinor }) => amountMinor),
  );
}

function listAmountsBefore(total: LabelledAmount, amounts: LabelledAmount[], kinds: AmountKind[]) {
  return amounts.slice(0, amounts.indexOf(total)).filter(({ kind }) => kinds.includes(kind));
}

/** Returns whether other figures on the receipt give the same amount. */
function isCorroborated(
  total: LabelledAmount,
  amounts: LabelledAmount[],
  fuelCostMinor: number | null,
): boolean {
  const findAmount = (kind: AmountKind) =>
    Math.abs(amounts.find((amount) => amount.kind === kind)?.amountMinor ?? NaN);
  const isRepeated = amounts.some(
    (other) =>
      other !== total &&
      TOTAL_KINDS.includes(other.kind) &&
      other.amountMinor === total.amountMinor,
  );
  return (
    isRepeated ||
    total.amountMinor === fuelCostMinor ||
    total.amountMinor === findAmount('cash') - findAmount('change') ||
    listAmountsBefore(total, amounts, ['subtotal', 'amountDue']).some((base) =>
      isDerivedFrom(total, base, amounts),
    )
  );
}

/** Of several totals, the last one counts if it follows from each of the others. */
function selectTotal(amounts: LabelledAmount[]): LabelledAmount | null {
  for (const kind of TOTAL_KINDS) {
    // A zero is a settled balance.
    const candidates = amounts.filter((amount) => amount.kind === kind && amount.amountMinor !== 0);
    const lastAmountMinor = candidates.at(-1)?.amountMinor;
    const total = candidates.find(({ amountMinor }) => amountMinor === lastAmountMinor);
    if (!total) continue;
    const isConsistent = candidates.every(
      (other) =>
        other.amountMinor === total.amountMinor ||
        (other.amountMinor < total.amountMinor && isDerivedFrom(total, other, amounts)),
    );
    return isConsistent ? total : null;
  }
  return null;
}

/** A larger amount due below `total` replaces it, as where tax follows `TOTAL CHARGES`. */
function applyLaterAmountDue(total: LabelledAmount, amounts: LabelledAmount[]) {
  const amountDue = amounts
    .slice(amounts.indexOf(total) + 1)
    .find(({ kind, amountMinor }) => kind === 'amountDue' && amountMinor > total.amountMinor);
  if (!amountDue) return total;
  return isDerivedFrom(amountDue, total, amounts) ? amountDue : null;
}

/** Adds a tip that is printed below `total`. Returns null where the sum is not printed too. */
function addLaterTip(total: LabelledAmount, amounts: LabelledAmount[]): number | null {
  const laterAmounts = amounts.slice(amounts.indexOf(total) + 1);
  const tip = laterAmounts.find(
    ({ kind, label }) => kind === 'tip' && !TIP_SUGGESTION_PATTERN.test(label),
  );
  if (!tip) return total.amountMinor;
  const sum = total.amountMinor + tip.amountMinor;
  return amounts.some(({ amountMinor }) => amountMinor === sum) ? sum : null;
}

/** Cash back is not spending. With it, the cost is the printed amount that the cash back was added to. */
function removeCashBack(totalMinor: number, amounts: LabelledAmount[]): number | null {
  const cashBack = amounts.find(({ kind, amountMinor }) => kind === 'cashBack' && amountMinor > 0);
  if (!cashBack) return totalMinor;
  const isPrinted = (value: number) => amounts.some(({ amountMinor }) => amountMinor === value);
  if (isPrinted(totalMinor + cashBack.amountMinor)) return totalMinor;
  return isPrinted(totalMinor - cashBack.amountMinor) ? totalMinor - cashBack.amountMinor : null;
}

interface TotalEvidence {
  lines: string[];
  amounts: LabelledAmount[];
  currency: string;
  /** The printed amount that equals volume × unit price, or null. */
  fuelCostMinor: number | null;
}

/** Returns what was paid, or null where the receipt leaves it in doubt. */
export function findReceiptTotal({ lines, amounts, currency, fuelCostMinor }: TotalEvidence) {
  const labelledTotal = selectTotal(amounts);
  const total = labelledTotal && applyLaterAmountDue(labelledTotal, amounts);
  if (!total || total.amountMinor < 0 || (total.currency ?? currency) !== currency) return null;
  if (lines.some((line) => REFUND_PATTERN.test(line))) return null;

  const hasBlankTip =
    lines.some((line) => BLANK_TIP_PATTERN.test(line)) &&
    amounts.every(({ kind }) => kind !== 'tip');
  if (hasBlankTip) return null;

  const needsCorroboration =
    !total.isPairingCertain ||
    total.kind === 'cardPayment' ||
    listAmountsBefore(total, amounts, ['subtotal']).length > 0;
  if (needsCorroboration && !isCorroborated(total, amounts, fuelCostMinor)) return null;
  const totalMinor = addLaterTip(total, amounts);
  return totalMinor === null ? null : removeCashBack(totalMinor, amounts);
}
