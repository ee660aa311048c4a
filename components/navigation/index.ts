export { goBack } from './goBack';
export { SubScreen } from './SubScreen';
export { TabListScreen, type TabListScreenProps } from './TabListScreen';
export { TabScreen } from './TabScreen';
