export { ArticleScreen as default } from '@/components/diagnoses/ArticleScreen';
