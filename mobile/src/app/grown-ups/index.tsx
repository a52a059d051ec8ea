export { GrownUpsScreen as default } from '@/components/screens/grownUps/GrownUpsScreen';
