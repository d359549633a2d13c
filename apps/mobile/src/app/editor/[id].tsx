import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/features/editor/editor-screen';

export default function EditorRoute() {
  return <EditorScreen projectId={useLocalSearchParams<{ id: string }>().id} />;
}
