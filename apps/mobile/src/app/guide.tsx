import { languageSchema } from '@twosharp/protocol';
import { useLocalSearchParams } from 'expo-router';

import { GuideScreen } from '@/features/docs/guide-screen';

export default function GuideRoute() {
  const { language, chapter } = useLocalSearchParams<{ language?: string; chapter?: string }>();
  return (
    <GuideScreen
      language={languageSchema.catch('csharp').parse(language)}
      chapterIndex={chapter === undefined ? undefined : Number(chapter)}
    />
  );
}
