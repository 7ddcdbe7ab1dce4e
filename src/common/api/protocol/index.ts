export * from './documents';
export * from './pages';
export * from './problems';
export * from './sessions';
export * from './retakes';
export * from './updates';
