import { Banner } from '@/components/ui/banner';
import { useToday } from '@/hooks/use-today';
import {
  getMeterLabel,
  getUpdateLabel,
  isTowedDistance,
  listCoachMeters,
} from '@/lib/readings/meter-labels';
import { isReadingStale } from '@/lib/readings/reading-age';
import type { Coach } from '@/lib/records/coach';
import type { CurrentReadings } from '@/lib/records/reading';
import type { Meter } from '@/lib/units';

interface StaleReadingBannerProps {
  coach: Coach;
  readings: CurrentReadings;
  onUpdate: (meter: Meter) => void;
}

/** Asks for one meter at a time. */
export function StaleReadingBanner({ coach, readings, onUpdate }: StaleReadingBannerProps) {
  const today = useToday();
  const staleMeter = listCoachMeters(coach).find((meter) => {
    const reading = readings[meter];
    return reading !== null && isReadingStale(reading, today);
  });
  if (!staleMeter) return null;

  return (
    <Banner
      tone="dueSoon"
      icon="time"
      title="Time for a new reading"
      message="What's due is only as current as your last reading."
      action={{
        label: isTowedDistance(staleMeter, coach)
          ? getUpdateLabel(staleMeter, coach)
          : `Update ${getMeterLabel(staleMeter, coach).toLowerCase()}`,
        onPress: () => onUpdate(staleMeter),
      }}
    />
  );
}
