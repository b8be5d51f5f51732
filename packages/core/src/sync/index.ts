export * from './compact';
export * from './earlier';
export * from './guest';
export * from './merge';
export * from './queue';
export * from './round';
export * from './supersedes';
