export { GateScreen as default } from '@/components/screens/gate/GateScreen';
