export { StartersScreen as default } from '@/components/StartersScreen/StartersScreen';
