import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SERVICE_STATUS_APPEARANCE } from '@/constants/appearance';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { formatForecast } from '@/lib/service/forecast';
import { formatDuePoint, type ServiceDetail } from '@/lib/service/service-detail';
import { formatInterval, formatRemaining } from '@/lib/service/trigger-text';
import type { Trigger } from '@/lib/service-status';

import { TRIGGER_ICONS } from '../trigger-icons';

/** The next-due value and the progress of each trigger, the most urgent first. */
export function TriggerSection({ detail }: { detail: ServiceDetail }) {
  const { locale } = useFormat();
  const today = useToday();
  const { unit } = detail.coach;
  const { triggers, leadingTrigger } = detail.scheduled;

  function getForecastText({ kind }: Trigger): string | null {
    // The status card shows the forecast of the leading trigger.
    if (kind === 'months' || kind === leadingTrigger.kind) return null;
    const forecast = detail.forecasts[kind];
    return forecast ? formatForecast(forecast, today) : null;
  }

  function renderTrigger(trigger: Trigger) {
    const { label: statusLabel, tone } = SERVICE_STATUS_APPEARANCE[trigger.status];
    const duePoint = formatDuePoint(trigger, unit, locale);
    const interval = formatInterval(trigger, unit, locale);
    const remaining = formatRemaining(trigger, unit, locale);
    const forecastText = getForecastText(trigger);
    return (
      <ListRow
        key={trigger.kind}
        icon={TRIGGER_ICONS[trigger.kind]}
        tone={tone}
        title={duePoint}
        subtitle={interval}
        value={remaining}
        valueTone={tone}
        label={[duePoint, statusLabel, remaining, interval, forecastText]
          .filter(Boolean)
          .join(', ')}
        footer={
          <>
            <ProgressBar label={interval} fraction={trigger.usedFraction} tone={tone} />
            {forecastText !== null && (
              <Text variant="caption" color="textSecondary">
                {forecastText}
              </Text>
            )}
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={triggers.length > 1 ? 'Whichever comes first' : 'Next due'} />
      <RowGroup>{triggers.map(renderTrigger)}</RowGroup>
    </>
  );
}
