export { LibraryScreen as default } from '@/components/screens/library/LibraryScreen';
