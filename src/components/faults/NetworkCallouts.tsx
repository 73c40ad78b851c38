import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { NETWORK_DOWN_EXPLANATION } from '../../format/describeDiagnosis';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Findings } from '../../mesh/diagnosis/Findings';
import { describeNetworkNotice } from '../summary/describeNetworkNotice';
import { Callout } from '../ui/Callout';

/** The findings that concern a whole network instead of a device. */
export function NetworkCallouts({ findings }: { findings: Findings }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      {findings.isNetworkDown && <Callout {...NETWORK_DOWN_EXPLANATION} style={styles.callout} />}
      {findings.splitNetworks.map((notice, index) => (
        <Callout
          key={index}
          tone="warning"
          {...describeNetworkNotice(notice)}
          action={{ label: 'See the parts', onPress: () => navigation.navigate('Networks', {}) }}
          style={styles.callout}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: SCREEN_MARGIN },
});
