export { ExplorersScreen as default } from '@/components/screens/explorers/ExplorersScreen';
