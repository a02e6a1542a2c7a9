export { NotFoundScreen as default } from '@/components/ui/States';
