import { HomeError } from '../home/HomeError';

/** Why a request to an accessory failed. */
export type ActionFailure = Pick<HomeError, 'code' | 'matterStatus' | 'clusterStatus'>;

export function getActionFailure(error: unknown): ActionFailure {
  if (!(error instanceof HomeError))
    return { code: 'failed', matterStatus: null, clusterStatus: null };
  const { code, matterStatus, clusterStatus } = error;
  return { code, matterStatus, clusterStatus };
}

/** After such a failure, a further request would only wait for its own timeout. */
export function isUnanswered(failure: ActionFailure | null): boolean {
  return failure?.code === 'timeout' || failure?.code === 'unreachable';
}
