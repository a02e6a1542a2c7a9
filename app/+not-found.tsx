export { NotFoundScreen as default } from '@/components/ui/feedback/States';
