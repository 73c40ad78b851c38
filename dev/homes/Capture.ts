import { z } from 'zod';
import { DEVICE_KINDS } from '../../src/matter/deviceKinds';

const captureAccessorySchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  room: z.string().nullish(),
  /** `timeout` never answers; `unreachable` is also reported so by the home system. */
  status: z.enum(['ok', 'timeout', 'unreachable']),
  attributes: z.record(z.string(), z.unknown()),
  /** What the home system knows. By default the accessory is an unbridged Matter node. */
  homeDetails: z
    .object({
      homeName: z.string(),
      isMatter: z.boolean(),
      isBridged: z.boolean(),
      supportsIdentify: z.boolean(),
      deviceKind: z.enum(DEVICE_KINDS).nullable(),
      hasBattery: z.boolean(),
      batteryPercent: z.number().nullable(),
    })
    .partial()
    .optional(),
});

/** What a home's accessories and border routers report. dev/README.md describes the encoding. */
export const captureSchema = z.object({
  accessories: z
    .array(captureAccessorySchema)
    .refine(
      (accessories) => new Set(accessories.map(({ id }) => id)).size === accessories.length,
      'Accessory IDs must be unique',
    ),
  borderRouters: z
    .array(
      z.object({ serviceName: z.string(), txt: z.record(z.string(), z.string().toLowerCase()) }),
    )
    .default([]),
});

export type Capture = z.infer<typeof captureSchema>;
export type CaptureAccessory = z.infer<typeof captureAccessorySchema>;

export function mergeCaptures(...captures: Capture[]): Capture {
  return {
    accessories: captures.flatMap(({ accessories }) => accessories),
    borderRouters: captures.flatMap(({ borderRouters }) => borderRouters),
  };
}

export function mapAccessories(
  capture: Capture,
  getChanges: (accessory: CaptureAccessory, index: number) => Partial<CaptureAccessory>,
): Capture {
  const accessories = capture.accessories.map((accessory, index) => ({
    ...accessory,
    ...getChanges(accessory, index),
  }));
  return { ...capture, accessories };
}
