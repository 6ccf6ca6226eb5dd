export * from './hooks';
export { StoreProvider } from './StoreProvider';
