import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function MissingContactScreen() {
  return (
    <Screen title="Contact">
      <EmptyState
        illustration="contacts"
        title="This contact was deleted"
        message="Everyone else is still in your contacts."
        action={{ label: 'Open contacts', onPress: () => router.dismissTo('/contacts') }}
      />
    </Screen>
  );
}
