export { ShieldScreen as default } from '@/components/screens/shield/ShieldScreen';
