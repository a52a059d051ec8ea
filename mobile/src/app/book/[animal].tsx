export { BookScreen as default } from '@/components/screens/book/BookScreen';
