const GROUP_LABELS: Record<string, string> = {
  hardware: 'Hardware fault',
  radio: 'Radio fault',
  network: 'Network fault',
};

const FAULT_LABELS: Record<string, string> = {
  unspecified: 'no details given',
  radio: 'radio',
  sensor: 'sensor',
  resettableOverTemperature: 'overheated',
  nonResettableOverTemperature: 'overheated, needs repair',
  powerSource: 'power source',
  display: 'display',
  audioOutput: 'speaker',
  userInterface: 'buttons or controls',
  nonVolatileMemory: 'memory',
  tamperDetected: 'tampering detected',
  wifi: 'Wi-Fi',
  cellular: 'cellular',
  thread: 'Thread',
  nfc: 'NFC',
  bluetooth: 'Bluetooth',
  ethernet: 'Ethernet',
  hardwareFailure: 'hardware failure',
  networkJammed: 'channel jammed',
  connectionFailed: 'connection failed',
  linkDown: 'link down',
};

/** Converts an entry of `activeFaults`, such as `hardware:sensor`, to "Hardware fault: sensor". */
export function formatFault(fault: string): string {
  const [group = '', name = ''] = fault.split(':');
  return `${GROUP_LABELS[group] ?? 'Fault'}: ${FAULT_LABELS[name] ?? `code ${name}`}`;
}
