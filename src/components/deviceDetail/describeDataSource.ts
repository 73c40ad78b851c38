import { GLOSSARY } from '../../format/glossary';
import { isUnmatchedBorderRouter } from '../../mesh/devices';
import type { DeviceSnapshot } from '../../mesh/model';

interface DataSourceNote {
  title: string;
  message: string;
}

function describeNonAccessory(device: DeviceSnapshot): DataSourceNote {
  if (isUnmatchedBorderRouter(device)) {
    return {
      title: 'Position in the mesh unknown',
      message:
        'This border router is on your network, but does not say which mesh node it is. That is common with Apple hubs and is not a fault.',
    };
  }
  if (device.isBorderRouter) {
    return {
      title: 'What a border router is',
      message: `${GLOSSARY.borderRouter} Its links are those that your accessories report.`,
    };
  }
  return {
    title: 'Known only from its neighbors',
    message:
      'Your accessories list it in the mesh. It may belong to another app, or be an accessory that did not answer.',
  };
}

function describeNonThreadAccessory({ connection }: DeviceSnapshot): DataSourceNote {
  if (connection === 'bridged') {
    return {
      title: 'Connected through a bridge',
      message: 'The bridge speaks Matter for it, so these details come from your home system.',
    };
  }
  if (connection === null) {
    return {
      title: 'Connection unknown',
      message: 'It does not say how it is connected, and reports nothing about Thread.',
    };
  }
  return {
    title: connection === 'ethernet' ? 'Connected by cable' : 'Connected over Wi-Fi',
    message: 'It is not part of the Thread mesh, so adding a Thread router does not help it.',
  };
}

/** Says why a device that answered has no Thread diagnostics, or returns null if it has them. */
export function describeDataSource(device: DeviceSnapshot): DataSourceNote | null {
  switch (device.category) {
    case 'threadHidden':
      return {
        title: 'It hides its Thread diagnostics',
        message:
          'Its firmware does not share them, which is not a fault. Any signal shown here was measured by its neighbors.',
      };
    case 'homeOnly':
      return {
        title: 'Not a Matter accessory',
        message: 'It has no Matter diagnostics, so these details come from your home system.',
      };
    case 'matterWifi':
      return describeNonThreadAccessory(device);
    case 'nonAccessory':
      return describeNonAccessory(device);
    case 'threadDiag':
    case 'unknown':
      return null;
  }
}
