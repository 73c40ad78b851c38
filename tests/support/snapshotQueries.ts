export function findDevice({ devices }, name) {
  return devices.find((device) => device.name === name);
}

export function getNames(devices) {
  return devices.map(({ name }) => name);
}

export function listNames({ devices }, isIncluded = (_device) => true) {
  return getNames(devices.filter(isIncluded)).sort();
}

export function listLeaderNames(snapshot) {
  return listNames(snapshot, ({ role }) => role === 'leader');
}

/** Describes each link as "first - second", with the names and the list sorted. */
export function listLinkNames({ devices, links }) {
  const getName = (deviceKey) => devices.find((device) => device.deviceKey === deviceKey).name;
  return links.map(({ fromKey, toKey }) => [fromKey, toKey].map(getName).sort().join(' - ')).sort();
}
