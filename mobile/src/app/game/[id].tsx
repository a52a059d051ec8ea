export { GameScreen as default } from '@/components/screens/game/GameScreen';
