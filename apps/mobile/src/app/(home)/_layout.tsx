export { HomeLayout as default } from '@/features/projects/home/home-layout';

export const unstable_settings = { anchor: 'index' };
