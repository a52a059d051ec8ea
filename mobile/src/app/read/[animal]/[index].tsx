export { ReaderScreen as default } from '@/components/screens/reader/ReaderScreen';
