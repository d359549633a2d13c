export { ExamplesScreen as default } from '@/features/examples/examples-screen';
