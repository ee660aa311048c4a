export { healthKit as healthStore } from './healthKit';
