// `sources` and `planning` are separate entry points, which keeps them out of the app's bundle.
export * from './csvFormat';
export * from './report';
