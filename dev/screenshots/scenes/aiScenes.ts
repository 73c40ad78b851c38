import type { Scene } from '../Scene';

export const AI_SCENES: Scene[] = [];
