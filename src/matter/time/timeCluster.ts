// Identifiers of the Time Synchronization cluster.

export const TimeAttribute = {
  utcTime: 0x00,
  granularity: 0x01,
  timeSource: 0x02,
  timeZone: 0x05,
  dstOffset: 0x06,
  localTime: 0x07,
  dstOffsetListMaxSize: 0x0b,
} as const;

export const TimeCommand = { setUtcTime: 0x00, setTimeZone: 0x02, setDstOffset: 0x04 } as const;

export const Granularity = { none: 0, seconds: 2, microseconds: 4 } as const;

export const TIME_ZONE_FEATURE_BIT = 0;
