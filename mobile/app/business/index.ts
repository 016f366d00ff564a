import type { AppFeature } from '@/stores/feature';
import { businessCommands, businessKinds } from './records';

export const businessFeature: AppFeature = { kinds: businessKinds, commands: businessCommands };
