import type { Scene } from '../Scene';

export const DEVICE_SCENES: Scene[] = [];
