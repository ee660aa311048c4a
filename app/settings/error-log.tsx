export { ErrorLogScreen as default } from '@/components/about/ErrorLogScreen';
