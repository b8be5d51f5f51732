export * from './favorites';
export * from './groups';
export * from './limits';
export * from './places';
export * from './removal';
export * from './routes';
export * from './state';
