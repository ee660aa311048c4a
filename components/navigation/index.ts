export { goBack } from './goBack';
export { SubScreen } from './SubScreen';
export { TabScreen } from './TabScreen';
