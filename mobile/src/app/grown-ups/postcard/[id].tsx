export { PostcardScreen as default } from '@/components/screens/grownUps/PostcardScreen';
