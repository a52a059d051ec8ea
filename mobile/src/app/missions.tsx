export { MissionsScreen as default } from '@/components/screens/missions/MissionsScreen';
