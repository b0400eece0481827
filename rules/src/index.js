export * from './vocabulary.js';
export * from './scent/index.js';
export * from './shop/index.js';
