import type { Instant } from '@daycomb/core/time';
import type { Services } from '@/services/interfaces';
import type { AppFeature } from './feature';

interface Runtime {
  services: Services;
  features: AppFeature[];
}

// Held outside React, because a background launch renders no component.
let runtime: Runtime | undefined;

export function configureRuntime(services: Services, features: AppFeature[]): void {
  runtime = { services, features };
}

function getRuntime(): Runtime {
  if (!runtime) throw new Error('configureRuntime must be called before services are used');
  return runtime;
}

export function getServices(): Services {
  return getRuntime().services;
}

export function getFeatures(): AppFeature[] {
  return getRuntime().features;
}

export function createId(): string {
  return getServices().createId();
}

/** The exact time, for actions. Components read `useClock`. */
export function getNow(): Instant {
  return getServices().clock.now().toISOString();
}
