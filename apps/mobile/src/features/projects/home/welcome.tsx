import { router } from 'expo-router';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FeaturedExamples } from '@/features/examples/featured-examples';
import { useIsWideWindow } from '@/theme';

import { showEditor } from '../navigation';
import { useProjectsStore } from '../projects-store';
import { useHomeState } from './home-state';

const TAGLINE = 'Write C# or F# and watch it run as you type, with no connection needed.';

/** Home's empty state, and the main pane of a wide window until something is chosen. */
export function Welcome() {
  const isLoaded = useProjectsStore((state) => state.status === 'ready');
  const lastProject = useProjectsStore((state) => state.projects[0]);
  const { showDialog } = useHomeState();
  const isWide = useIsWideWindow();
  if (!isLoaded) return <EmptyState title="Twosharp" message={TAGLINE} />;
  return (
    <EmptyState
      title={lastProject ? 'Welcome back' : 'No projects yet'}
      message={lastProject ? `You last opened “${lastProject.name}”.` : TAGLINE}
      footer={isWide && <FeaturedExamples />}
    >
      {lastProject && (
        <Button label="Continue" variant="primary" onPress={() => showEditor(lastProject.id)} />
      )}
      <Button
        label="New"
        icon="add"
        variant={lastProject ? 'secondary' : 'primary'}
        onPress={() => showDialog({ type: 'new' })}
      />
      {!lastProject && (
        <Button label="Examples" icon="shapes-outline" onPress={() => router.push('/examples')} />
      )}
      <Button label="Learn C# or F#" icon="book-outline" onPress={() => router.push('/guide')} />
    </EmptyState>
  );
}
