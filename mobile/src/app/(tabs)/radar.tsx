export { RadarScreen as default } from '@/components/screens/radar/RadarScreen';
