export { VisitorScreen as default } from '@/components/screens/visitor/VisitorScreen';
