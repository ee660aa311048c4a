export { FormulaPlanScreen as default } from '@/components/formula/FormulaPlanScreen';
