export { PhonesScreen as default } from '@/components/settings/PhonesScreen';
