export { TitleScreen as default } from '@/components/screens/title/TitleScreen';
