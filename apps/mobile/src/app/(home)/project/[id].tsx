import { useLocalSearchParams } from 'expo-router';

import { ProjectScreen } from '@/features/projects/project/project-screen';

export default function ProjectRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectScreen key={id} projectId={id} />;
}
