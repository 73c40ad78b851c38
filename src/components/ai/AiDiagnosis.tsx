import { type ReactElement, useMemo, useState } from 'react';
import { formatAccessoryCount } from '../../format/formatCount';
import { formatTimePhrase } from '../../format/formatDate';
import { joinDetails } from '../../format/joinText';
import { useAppStore } from '../../hooks/useAppStore';
import type { Snapshot } from '../../mesh/model';
import type { AiResultSummary } from '../../services/llm/AiResult';
import { type LlmProvider, PROVIDER_NAMES } from '../../services/llm/llmProviders';
import { getDefaultModel } from '../../stores/createAiSettingsSlice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DetailHeading } from '../ui/DetailHeading';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeading } from '../ui/SectionHeading';
import { AnalysisResults } from './AnalysisResults';
import { AnalyzeBar } from './AnalyzeBar';
import { IncludeNamesRow } from './IncludeNamesRow';
import { ModelPicker } from './ModelPicker';
import { PayloadPreview } from './PayloadPreview';
import { PayloadSizeNotice } from './PayloadSizeNotice';
import { preparePayload } from './preparePayload';

interface AiDiagnosisProps {
  snapshot: Snapshot;
  results: AiResultSummary[];
  provider: LlmProvider;
}

export function AiDiagnosis({ snapshot, results, provider }: AiDiagnosisProps): ReactElement {
  const { id: scanId, homeName, startedAt, deviceCount } = snapshot.scan;
  const isAnalyzing = useAppStore('ai', (state) => state.analyzingScanIds.includes(scanId));
  const defaultModel = useAppStore('ai', (state) => getDefaultModel(state, provider));
  const analyzeScan = useAppStore('ai', (state) => state.analyzeScan);
  const cancelAnalysis = useAppStore('ai', (state) => state.cancelAnalysis);
  const [selectedModel, setSelectedModel] = useState<string>();
  const [includeNames, setIncludeNames] = useState(false);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const model = selectedModel ?? defaultModel;
  const payload = useMemo(
    () => preparePayload(snapshot, { includeNames }),
    [snapshot, includeNames],
  );

  function startAnalysis(): void {
    setIsPreviewVisible(false);
    if (payload) void analyzeScan({ scanId, provider, model, payloadJson: payload.json });
  }

  const heading = (
    <DetailHeading icon="creation" title={homeName ?? 'Your home'}>
      <AppText variant="secondary">
        {joinDetails([`Scanned ${formatTimePhrase(startedAt)}`, formatAccessoryCount(deviceCount)])}
      </AppText>
    </DetailHeading>
  );

  return (
    <>
      {isPreviewVisible && payload ? (
        <PayloadPreview json={payload.json} onClose={() => setIsPreviewVisible(false)} />
      ) : (
        // The key scrolls back to the top, where the progress and then the result appear.
        <ScreenScrollView key={String(isAnalyzing)} header={heading}>
          <AnalysisResults results={results} snapshot={snapshot} isAnalyzing={isAnalyzing} />
          {!isAnalyzing && (
            <>
              <SectionHeading
                title={results.length > 0 ? 'Next analysis' : 'Ask an AI model about this scan'}
              />
              <Card>
                <ModelPicker
                  title="Model"
                  provider={provider}
                  model={model}
                  onChange={setSelectedModel}
                />
                <IncludeNamesRow value={includeNames} onChange={setIncludeNames} />
                {payload && (
                  <ListRow
                    icon="code-json"
                    title="Preview payload"
                    subtitle="See exactly what is sent"
                    onPress={() => setIsPreviewVisible(true)}
                  />
                )}
              </Card>
              <PayloadSizeNotice payload={payload} includeNames={includeNames} />
              <Footnote>{`You get likely causes and what to do about them. Nothing is sent until you tap Analyze. ${PROVIDER_NAMES[provider]} may charge your account for each request.`}</Footnote>
            </>
          )}
        </ScreenScrollView>
      )}
      <AnalyzeBar
        provider={provider}
        detail={joinDetails([
          payload?.sizeText ?? 'Too large',
          includeNames ? 'With names' : 'No names',
        ])}
        isAnalyzing={isAnalyzing}
        isDisabled={!payload}
        onAnalyze={startAnalysis}
        onCancel={() => cancelAnalysis(scanId)}
      />
    </>
  );
}
