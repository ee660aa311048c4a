export { SuggestPlaceScreen as default } from '@/components/nearby/SuggestPlaceScreen';
