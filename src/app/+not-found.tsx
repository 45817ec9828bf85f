import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundRoute() {
  return (
    <Screen title="Not found">
      <EmptyState
        illustration="search"
        title="This page isn't here"
        message="The link may be out of date."
        action={{ label: 'Go to Dashboard', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
