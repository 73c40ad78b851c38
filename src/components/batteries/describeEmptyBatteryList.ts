import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { formatAccessoryCount } from '../../format/formatCount';
import { LOW_BATTERY_PERCENT } from '../../mesh/devices';
import type { BatteryFilter } from '../../mesh/lists/listBatteryDevices';

export function describeEmptyBatteryList(
  filter: BatteryFilter,
  unknownCount: number,
): { icon: IconName; tone: Tone; title: string; message: string } {
  switch (filter) {
    case 'all':
      return {
        icon: 'battery-off-outline',
        tone: 'primary',
        title: 'No battery accessories',
        message:
          'No accessory reported a battery in this scan. If one is missing, wake it and scan again.',
      };
    case 'low':
      return {
        icon: 'battery-check-outline',
        tone: 'success',
        title: 'No low batteries found',
        message:
          unknownCount === 0
            ? `Every battery has at least ${LOW_BATTERY_PERCENT}% left.`
            : `${formatAccessoryCount(unknownCount)} gave no level. Choose Unknown to see which.`,
      };
    case 'unknown':
      return {
        icon: 'battery-check-outline',
        tone: 'success',
        title: 'Every level is known',
        message: 'Each battery accessory reported how much it has left.',
      };
  }
}
