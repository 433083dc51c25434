export { SetupScreen as default } from '@/components/SetupScreen/SetupScreen';
