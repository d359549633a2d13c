import { useLocalSearchParams } from 'expo-router';

import { PlayScreen } from '@/features/play/play-screen';

export default function RunRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayScreen projectId={id} />;
}
