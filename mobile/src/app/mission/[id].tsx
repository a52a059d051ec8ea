export { MissionScreen as default } from '@/components/screens/missions/MissionScreen';
