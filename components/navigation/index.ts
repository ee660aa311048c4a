export { goBack } from './goBack';
export { HeaderIconButton } from './HeaderIconButton';
export { MissingRecordScreen } from './MissingRecordScreen';
export { SubScreen } from './SubScreen';
export { TabListScreen, type TabListScreenProps } from './TabListScreen';
export { TabScreen } from './TabScreen';
