export * from './bounds';
export * from './lineChange';
export * from './measuredPolyline';
export * from './points';
export * from './projection';
export * from './sphere';
