export { PortionScreen as default } from '@/components/portion/PortionScreen';
