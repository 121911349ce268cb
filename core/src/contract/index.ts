export * from './errorCodes';
export * from './routeTable';
export * from './socketEvents';
export * from './systemRoutes';
