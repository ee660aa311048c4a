export { GrowthSeriesScreen as default } from '@/components/growth/GrowthSeriesScreen';
