export * from './clientPlanner';
export * from './habitPlanner';
export * from './importPlan';
export * from './todoPlanner';
