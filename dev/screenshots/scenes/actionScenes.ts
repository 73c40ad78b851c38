import type { Scene } from '../Scene';

export const ACTION_SCENES: Scene[] = [];
