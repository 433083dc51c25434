export { NewProjectScreen as default } from '@/components/NewProjectScreen/NewProjectScreen';
