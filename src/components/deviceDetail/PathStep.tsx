import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getDeviceIcon } from '../../constants/icons';
import { describeLinkQuality } from '../../format/describeLinkQuality';
import { useTheme } from '../../hooks/useTheme';
import { getDisplayName } from '../../mesh/devices';
import type { Hop } from '../../mesh/diagnosis/findLikelyPath';
import type { DeviceSnapshot } from '../../mesh/model';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { SignalReading } from '../ui/SignalReading';
import { Touchable } from '../ui/Touchable';

interface PathStepProps {
  device: DeviceSnapshot;
  incomingHop?: Hop;
  outgoingHop?: Hop;
  /** Omitted for the device that the screen already shows. */
  onPress?: () => void;
}

/** One device of a path. It draws half of each adjoining hop, so the line spans any row height. */
export function PathStep({
  device,
  incomingHop,
  outgoingHop,
  onPress,
}: PathStepProps): ReactElement {
  const { colors, tones } = useTheme();
  const getLineStyle = (hop: Hop | undefined): ViewStyle | undefined =>
    hop && { backgroundColor: tones[describeLinkQuality(hop.quality).tone].stroke };
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.line, getLineStyle(incomingHop)]} />
        <IconBadge
          icon={getDeviceIcon(device)}
          tone={device.reachable ? 'primary' : 'neutral'}
          size={36}
        />
        <View style={[styles.line, getLineStyle(outgoingHop)]} />
      </View>
      <View style={styles.body}>
        <AppText variant="bodyStrong" style={styles.name}>
          {getDisplayName(device)}
        </AppText>
        {outgoingHop ? (
          <SignalReading quality={outgoingHop.quality} />
        ) : (
          <AppText variant="secondary">
            {device.isBorderRouter ? 'Border router' : 'Parent'}
          </AppText>
        )}
      </View>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-right" color={colors.outline} />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.step}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.step}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', minHeight: 52, paddingLeft: 14, paddingRight: 10 },
  rail: { alignItems: 'center', marginRight: 12 },
  line: { flex: 1, width: 3 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    columnGap: 8,
    paddingVertical: 6,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '62%' },
  chevron: { width: 24, alignItems: 'flex-end', justifyContent: 'center' },
});
