import { type ClusterIndex, listClusterInstances } from '../attributes';
import { Cluster } from '../clusters';

export type TemperatureScale = 'celsius' | 'fahrenheit';

export const DISPLAY_MODE_ATTRIBUTE_ID = 0x00;
const DisplayMode = { celsius: 0, fahrenheit: 1 } as const;
const FAHRENHEIT_REGIONS = ['US', 'PR', 'BS', 'BZ', 'KY', 'PW'];

/** Follows the thermostat's own display, or without one the region of the BCP 47 `locale`. */
export function findTemperatureScale(clusters: ClusterIndex, locale: string): TemperatureScale {
  const [userInterface] = listClusterInstances(clusters, Cluster.thermostatUserInterface);
  const displayMode = userInterface?.attributes[DISPLAY_MODE_ATTRIBUTE_ID];
  if (displayMode === DisplayMode.celsius) return 'celsius';
  if (displayMode === DisplayMode.fahrenheit) return 'fahrenheit';
  const usesFahrenheit = locale.split('-').some((subtag) => FAHRENHEIT_REGIONS.includes(subtag));
  return usesFahrenheit ? 'fahrenheit' : 'celsius';
}
