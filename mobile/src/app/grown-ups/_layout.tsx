export { GrownUpArea as default } from '@/components/screens/grownUps/GrownUpArea';
