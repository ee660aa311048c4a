export { GrowthFormScreen as default } from '@/components/growth/GrowthFormScreen';
