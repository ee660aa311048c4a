export { QuickAddScreen as default } from '@/components/quickAdd/QuickAddScreen';
