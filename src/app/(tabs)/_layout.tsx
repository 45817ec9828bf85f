import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/nav/tab-bar';
import { useSelectedCoach } from '@/hooks/coaches/use-selected-coach';

export default function TabsLayout() {
  const coach = useSelectedCoach();
  if (!coach) return <Redirect href="/welcome" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
