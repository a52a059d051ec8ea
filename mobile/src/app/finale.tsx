import { laterScreen } from '@/components/screens/shell/laterScreen';

export default laterScreen('FinaleScreen');
