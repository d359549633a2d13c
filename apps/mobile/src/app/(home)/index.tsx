export { HomeScreen as default } from '@/features/projects/home/home-screen';
