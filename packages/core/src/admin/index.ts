export * from './importReport';
export * from './records';
