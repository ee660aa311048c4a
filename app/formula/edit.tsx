export { FormulaPlanFormScreen as default } from '@/components/formula/FormulaPlanFormScreen';
