export { CatalogueScreen as default } from '@/components/CatalogueScreen/CatalogueScreen';
