import { Screen } from '@/components/screen';
import { useIsWideWindow } from '@/theme';

import { ProjectList } from './project-list';
import { Welcome } from './welcome';

export function HomeScreen() {
  return <Screen testID="home-screen">{useIsWideWindow() ? <Welcome /> : <ProjectList />}</Screen>;
}
