import type { ReactElement } from 'react';
import { ProSettingsCard } from '../components/pro/ProSettingsCard';
import { AboutCard } from '../components/settings/AboutCard';
import { AiSettingsCard } from '../components/settings/AiSettingsCard';
import { Footnote } from '../components/ui/Footnote';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SectionHeading } from '../components/ui/SectionHeading';
import { useServices } from '../hooks/useServices';

export function SettingsScreen(): ReactElement {
  const { isScanSupported } = useServices();
  return (
    <ScreenScrollView>
      <SectionHeading title="Pro" />
      <ProSettingsCard />
      {isScanSupported() && (
        <>
          <SectionHeading title="AI Diagnose" />
          <AiSettingsCard />
          <Footnote>
            AI Diagnose is part of Pro and uses your own key, which is kept in this phone’s
            keychain.
          </Footnote>
        </>
      )}
      <SectionHeading title="About" />
      <AboutCard />
    </ScreenScrollView>
  );
}
