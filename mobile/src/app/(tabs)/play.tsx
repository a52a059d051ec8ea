export { PlayScreen as default } from '@/components/screens/play/PlayScreen';
