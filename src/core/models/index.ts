export * from './apiError';
export * from './appState';
export * from './category';
export * from './geometry';
export * from './place';
export * from './route';
export * from './stop';
export * from './text';
