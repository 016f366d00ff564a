import type { ServerFeature } from '../feature';
import { enqueueTask } from '../tasks/task';
import { deleteOrphanedMediaTask, removeUnusedObjectsTask } from './cleanup';
import { addMediaRoutes, addSignedMediaRoute } from './routes';

export const mediaFeature: ServerFeature = {
  tasks: [deleteOrphanedMediaTask, removeUnusedObjectsTask],
  addRoutes: addMediaRoutes,
  addPublicRoutes: addSignedMediaRoute,
  onAccountDeleting: (write) => enqueueTask(write.db, deleteOrphanedMediaTask, {}),
};
