export { ProjectsScreen as default } from '@/components/ProjectsScreen/ProjectsScreen';
