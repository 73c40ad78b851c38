import { HomeError } from '../../src/services/home/HomeError';

export function createRefusal(matterStatus: number, clusterStatus?: number): HomeError {
  const message = `Request refused: matterStatus=${matterStatus}`;
  return new HomeError('refused', message, { matterStatus, clusterStatus });
}
