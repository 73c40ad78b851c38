import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useScanAnalysis } from '../../hooks/useScanAnalysis';
import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import { FirstScan } from '../scan/FirstScan';
import { FloatingScanButton } from '../scan/FloatingScanButton';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { HeaderTitle } from './HeaderTitle';
import { HomeHeader } from './HomeHeader';
import { HomePicker } from './HomePicker';

interface HomeTabProps {
  /** By default, the name of the home. */
  title?: string;
  getSubtitle: (analysis: ScanAnalysis) => string;
  /** Says what the tab will show after the first scan. */
  introduction: string;
  /** Set while the content puts its own bar where the Scan button floats. */
  isScanButtonHidden?: boolean;
  children: (analysis: ScanAnalysis) => ReactElement;
}

/** The frame of a home tab: the header, the states before there is a scan, and the Scan button. */
export function HomeTab(props: HomeTabProps): ReactElement {
  const { title, getSubtitle, introduction, isScanButtonHidden = false, children } = props;
  const { status, analysis } = useScanAnalysis();
  const isScanning = useAppStore('scan', (state) => state.isScanning);
  const subtitle = isScanning ? 'Scanning…' : analysis && getSubtitle(analysis);

  function renderContent(): ReactElement {
    if (status === 'loading') return <ListSkeleton />;
    if (!analysis) return <FirstScan introduction={introduction} />;
    if (analysis.snapshot.scan.deviceCount > 0) return children(analysis);
    return (
      <EmptyState
        icon="home-search-outline"
        title="No accessories in this home"
        message="Add your Matter accessories in the Home app, then scan again."
      />
    );
  }

  return (
    <View style={styles.fill}>
      <HomeHeader>
        {title ? (
          <HeaderTitle title={title} subtitle={subtitle} />
        ) : (
          <HomePicker subtitle={subtitle} />
        )}
      </HomeHeader>
      <View style={styles.fill}>{renderContent()}</View>
      {analysis && !isScanButtonHidden && <FloatingScanButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
