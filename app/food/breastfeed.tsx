export { BreastfeedScreen as default } from '@/components/breastfeeds/BreastfeedScreen';
