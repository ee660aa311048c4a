export { MoodScreen as default } from '@/components/wellbeing/MoodScreen';
