export { CATEGORY_WORDS } from './categoryWords';
export * from './events';
export * from './filter';
export { foldText } from './fold';
export * from './order';
export * from './place';
export * from './search';
export * from './shelters';
export * from './view';
