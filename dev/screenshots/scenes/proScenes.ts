import type { Scene } from '../Scene';

export const PRO_SCENES: Scene[] = [];
