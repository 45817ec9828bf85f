import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import type { ReadingIncrease } from '@/lib/csv-import/convert/reading-increases';
import type { DistanceUnit } from '@/lib/units';

interface ReadingJumpBannerProps {
  increase: ReadingIncrease;
  unit: DistanceUnit;
}

export function ReadingJumpBanner({ increase, unit }: ReadingJumpBannerProps) {
  const { formatReading } = useFormat();
  const { meter, previousValue, nextValue, lineNumber } = increase;
  const meterName = meter === 'odometer' ? 'the odometer' : 'the generator hours';
  const [from, to] = [previousValue ?? 0, nextValue].map((value) =>
    formatReading(value, meter, unit),
  );
  return (
    <Banner
      tone="dueSoon"
      icon="warning"
      title="Is this right?"
      message={`Line ${lineNumber} raises ${meterName} from ${from} to ${to}. Check that line, its unit and the coach before you import.`}
    />
  );
}
