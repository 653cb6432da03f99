export * from './cameras';
export * from './commands';
export * from './events';
export * from './panels';
export * from './preferences';
export * from './profiles';
export * from './setup-records';
