import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useServices } from '@/context/services';
import { useChangeSettings } from '@/hooks/settings/use-change-settings';
import { useSettings } from '@/hooks/settings/use-settings';

import { CurrencyRow } from './currency-row';
import { DataRows } from './data-rows';
import { DistanceUnitRow } from './distance-unit-row';
import { NotificationBanner } from './notification-banner';

export function SettingsScreen() {
  const { notificationsEnabled } = useSettings();
  const { changeSettings } = useChangeSettings();
  const { appVersion } = useServices();

  return (
    <Screen title="Settings">
      <SectionHeader title="Preferences" />
      <RowGroup>
        <DistanceUnitRow />
        <CurrencyRow />
        <SwitchRow
          icon="notifications"
          tone="dueSoon"
          label="Reminders"
          description="Service and expiry dates"
          value={notificationsEnabled}
          onChange={(isEnabled) => void changeSettings({ notificationsEnabled: isEnabled })}
        />
      </RowGroup>
      <NotificationBanner />
      <SectionHeader title="Your data" />
      <DataRows />
      <RowGroup>
        <ListRow
          icon="information-circle"
          tone="neutral"
          title="About Coachmile"
          subtitle={`Version ${appVersion}`}
          hasChevron
          onPress={() => router.push('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
