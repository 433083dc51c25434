export { TemplatesScreen as default } from '@/components/TemplatesScreen/TemplatesScreen';
