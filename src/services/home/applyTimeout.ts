import pTimeout from 'p-timeout';
import { HomeError } from './HomeError';

export const ACCESSORY_TIMEOUT_MS = 10_000;

/** Rejects with a `timeout` error unless `operation` settles within `ACCESSORY_TIMEOUT_MS`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  accessoryId: string,
): Promise<Result> {
  return pTimeout(operation, {
    milliseconds: ACCESSORY_TIMEOUT_MS,
    message: new HomeError(
      'timeout',
      `${operationName} timed out: accessoryId=${accessoryId}, timeoutMs=${ACCESSORY_TIMEOUT_MS}`,
    ),
  });
}
