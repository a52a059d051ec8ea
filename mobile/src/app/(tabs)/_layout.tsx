export { TabsLayout as default } from '@/components/screens/shell/TabsLayout';
