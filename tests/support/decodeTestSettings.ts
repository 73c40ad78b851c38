import { indexClusters } from '../../src/matter/attributes';
import { decodeSettings } from '../../src/matter/settings/decodeSettings';

export function decodeTestSettings(attributes, locale = 'en-GB') {
  return decodeSettings(indexClusters(attributes), locale);
}
