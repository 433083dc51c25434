export { NotFoundScreen as default } from '@/components/AppRoot/NotFoundScreen';
