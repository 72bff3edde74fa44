import type { DeletionObstacle, Localised } from '@city/domain';

export interface PrivacyParts {
  /** What a deletion waits for, and the screen that deals with it. */
  deletionObstacles: Record<
    DeletionObstacle,
    Localised<{ title: string; detail: string }> & { link: string }
  >;
}
