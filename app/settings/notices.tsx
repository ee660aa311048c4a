export { NoticesScreen as default } from '@/components/about/NoticesScreen';
