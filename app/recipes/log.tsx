export { LogRecipeScreen as default } from '@/components/recipes/LogRecipeScreen';
