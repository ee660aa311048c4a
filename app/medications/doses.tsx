export { DosesScreen as default } from '@/components/medications/DosesScreen';
