import { Stack, useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/features/editor/editor-screen';

export default function EditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back, which would take the drags of numbers and of the cursor. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <EditorScreen projectId={id} />
    </>
  );
}
