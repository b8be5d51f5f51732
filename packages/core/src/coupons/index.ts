export * from './standing';
export * from './uses';
export * from './window';
