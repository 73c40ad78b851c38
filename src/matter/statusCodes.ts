/** Interaction Model statuses with which a node refuses a write or a command. */
export const MatterStatus = {
  failure: 0x01,
  unsupportedAccess: 0x7e,
  unsupportedEndpoint: 0x7f,
  unsupportedCommand: 0x81,
  invalidCommand: 0x85,
  unsupportedAttribute: 0x86,
  constraintError: 0x87,
  unsupportedWrite: 0x88,
  resourceExhausted: 0x89,
  invalidDataType: 0x8d,
  busy: 0x9c,
  accessRestricted: 0x9d,
  unsupportedCluster: 0xc3,
  invalidInState: 0xcb,
} as const;

/** The only cluster-specific status of Time Synchronization. */
export const TIME_NOT_ACCEPTED_STATUS = 0x02;
