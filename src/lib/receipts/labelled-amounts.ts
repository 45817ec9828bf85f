import { classifyAmountLabel, CURRENCY_CODE_PATTERN, type AmountKind } from './amount-labels';

export interface LabelledAmount {
  kind: AmountKind;
  label: string;
  /** Negative for a discount or a refund. */
  amountMinor: number;
  /** The currency code printed beside the amount, or null. */
  currency: string | null;
  /** False where the label was matched to the amount by its position in a column. */
  isPairingCertain: boolean;
}

type PrintedAmount = Pick<LabelledAmount, 'label' | 'amountMinor' | 'currency'>;

/** Matches a line that ends in an amount, perhaps followed by a symbol or a tax flag. */
function createAmountPattern(exponent: number): RegExp {
  const fraction = exponent === 0 ? '' : `[.,]\\d{${exponent}}`;
  const integer = String.raw`\d{1,3}(?:[.,]\d{3})+|\d{1,3}(?: \d{3})+(?=,)|\d+`;
  return new RegExp(
    String.raw`^(.*?)((?<![-\w])-|\()?(?:[$€£¥] ?)?(?<![\w/]|\d[.,:])((?:${integer})${fraction})(-)?\)?(?: ?[$€])?(?: +[A-Z]{1,3})?[ *]*$`,
  );
}

function parseAmountLine(line: string, pattern: RegExp): PrintedAmount | null {
  const [, label = '', leadingSign, digits, trailingSign] = pattern.exec(line) ?? [];
  if (digits === undefined) return null;
  const sign = (leadingSign ?? trailingSign) ? -1 : 1;
  return {
    label: label.trim(),
    amountMinor: sign * Number(digits.replace(/\D/g, '')),
    currency: CURRENCY_CODE_PATTERN.exec(line)?.[1] ?? null,
  };
}

const hasLabel = ({ label }: PrintedAmount) => /\w/.test(label.replace(CURRENCY_CODE_PATTERN, ''));

const isSummaryLabel = (label: string) => classifyAmountLabel(label) !== 'other';

/**
 * Pairs a column of amounts with the lines before it. The summary closes both columns, so they are
 * aligned at their ends, after dropping a footer such as `THANK YOU`.
 */
function pairColumns(labels: string[], amounts: PrintedAmount[]): LabelledAmount[] {
  const labelCount = labels.map(isSummaryLabel).lastIndexOf(true) + 1 || labels.length;
  const isPairingCertain =
    amounts.length === 1 && labelCount === labels.length && !isSummaryLabel(labels.at(-2) ?? '');
  return amounts.map((amount, index) => {
    const label = labels[labelCount - amounts.length + index] ?? '';
    return { ...amount, label, kind: classifyAmountLabel(label), isPairingCertain };
  });
}

/** Lists the amounts in printed order. A label may share its amount's line, or precede it. */
export function listLabelledAmounts(lines: string[], exponent: number): LabelledAmount[] {
  const pattern = createAmountPattern(exponent);
  const results: LabelledAmount[] = [];
  let pendingLabels: string[] = [];
  let pendingAmounts: PrintedAmount[] = [];

  function flushColumns() {
    results.push(...pairColumns(pendingLabels, pendingAmounts));
    pendingLabels = [];
    pendingAmounts = [];
  }

  for (const line of lines) {
    const amount = parseAmountLine(line, pattern);
    if (amount === null) {
      if (pendingAmounts.length > 0) flushColumns();
      pendingLabels.push(line);
    } else if (hasLabel(amount)) {
      flushColumns();
      results.push({ ...amount, kind: classifyAmountLabel(amount.label), isPairingCertain: true });
    } else {
      pendingAmounts.push(amount);
    }
  }
  flushColumns();
  return results;
}
