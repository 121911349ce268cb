export * from './benefitSchemas';
export * from './memberNo';
export * from './points';
export * from './schemas';
