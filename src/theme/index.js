export * from './brand';
export * from './colors';
export * from './metrics';
export * from './themedStyles';
