import { router } from 'expo-router';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

import { showEditor } from '../navigation';
import { useProjectsStore } from '../projects-store';
import { useHomeState } from './home-state';

/** Home's empty state, and the main pane of a wide window until something is chosen. */
export function Welcome() {
  const isLoaded = useProjectsStore((state) => state.status === 'ready');
  const lastProject = useProjectsStore((state) => state.projects[0]);
  const { showDialog } = useHomeState();
  if (!isLoaded) return null;
  return (
    <EmptyState
      title={lastProject ? 'Welcome back' : 'No projects yet'}
      message={
        lastProject
          ? `You last opened “${lastProject.name}”.`
          : 'Write C# or F# and watch it run as you type, with no connection needed.'
      }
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
      <Button label="Examples" icon="shapes-outline" onPress={() => router.push('/examples')} />
      <Button label="Learn C# or F#" icon="book-outline" onPress={() => router.push('/guide')} />
    </EmptyState>
  );
}
