export * from './hooks';
export type { Notice } from './noticeStore';
export { StoreProvider } from './StoreProvider';
