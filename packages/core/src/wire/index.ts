export * from './account';
export * from './city';
export * from './content';
export * from './fields';
export * from './library';
export * from './redemption';
export * from './route';
export * from './spot';
