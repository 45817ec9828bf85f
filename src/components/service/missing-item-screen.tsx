import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { openServiceList } from '@/hooks/service/open-service-list';

export function MissingItemScreen() {
  return (
    <Screen title="Service item">
      <EmptyState
        illustration="service"
        title="This item is no longer on your schedule"
        message="Any work you logged for it is still in your log."
        action={{ label: 'See all service items', onPress: openServiceList }}
      />
    </Screen>
  );
}
