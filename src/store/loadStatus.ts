export type LoadStatus = 'loading' | 'ready' | 'error';
