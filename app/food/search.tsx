export { FoodSearchScreen as default } from '@/components/foodSearch/FoodSearchScreen';
