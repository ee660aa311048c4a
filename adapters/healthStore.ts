// iOS loads healthStore.ios.ts, so neither bundle holds the other platform's library.
export { healthConnect as healthStore } from './healthConnect';
