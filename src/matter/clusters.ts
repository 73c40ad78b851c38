/** Matter cluster IDs. */
export const Cluster = {
  identify: 0x03,
  onOff: 0x06,
  levelControl: 0x08,
  descriptor: 0x1d,
  powerSource: 0x2f,
  networkCommissioning: 0x31,
  generalDiagnostics: 0x33,
  threadDiagnostics: 0x35,
  wifiDiagnostics: 0x36,
  timeSynchronization: 0x38,
  icdManagement: 0x46,
  booleanStateConfiguration: 0x80,
  thermostat: 0x201,
  thermostatUserInterface: 0x204,
  colorControl: 0x300,
  occupancySensing: 0x406,
} as const;

export const ROOT_ENDPOINT_ID = 0;

/** The global attribute that every cluster uses for its feature bits. */
export const FEATURE_MAP_ATTRIBUTE_ID = 0xfffc;
