export { ResearchScreen as default } from '@/components/research/ResearchScreen';
