import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { NETWORK_DOWN_EXPLANATION } from '../../format/describeDiagnosis';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { NetworkProblem } from '../../mesh/diagnosis/Findings';
import { Callout } from '../ui/Callout';

export function NetworkCallout({ problem }: { problem: NetworkProblem }): ReactElement {
  const navigation = useRootNavigation();
  if (problem === 'down') return <Callout {...NETWORK_DOWN_EXPLANATION} style={styles.callout} />;
  return (
    <Callout
      tone="warning"
      title="The mesh may have split"
      message="Its routers are in groups that cannot hear each other. A router between the groups may join them."
      action={{ label: 'See the groups', onPress: () => navigation.navigate('Networks', {}) }}
      style={styles.callout}
    />
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: SCREEN_MARGIN },
});
