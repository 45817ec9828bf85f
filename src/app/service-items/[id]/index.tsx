import { useLocalSearchParams } from 'expo-router';

import { ServiceDetailScreen } from '@/components/service/detail/service-detail-screen';

export default function ServiceItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceDetailScreen key={id} id={id} />;
}
