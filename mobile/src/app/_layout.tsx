export { AppShell as default } from '@/components/screens/shell/AppShell';
