import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatKilobytes } from '../../format/formatKilobytes';
import { joinNames } from '../../format/joinText';
import type { TrimmedPart } from '../../mesh/aiPayload/AiPayload';
import { MAX_PAYLOAD_BYTE_COUNT } from '../../mesh/aiPayload/trimPayload';
import { Callout } from '../ui/Callout';
import type { PreparedPayload } from './preparePayload';

const MAX_SIZE_TEXT = formatKilobytes(MAX_PAYLOAD_BYTE_COUNT);

const TRIMMED_PART_LABELS: Record<TrimmedPart, string> = {
  neighborTables: 'neighbor tables',
  routeTables: 'routes',
  healthyChildren: 'healthy children',
};

interface PayloadSizeNoticeProps {
  payload: PreparedPayload | null;
  includeNames: boolean;
}

export function PayloadSizeNotice({
  payload,
  includeNames,
}: PayloadSizeNoticeProps): ReactElement | null {
  if (!payload) {
    const nextStep = includeNames
      ? 'Try it without names.'
      : 'Export the scan to analyze it elsewhere.';
    return (
      <Callout
        tone="warning"
        title="This scan is too large to send"
        message={`It is over ${MAX_SIZE_TEXT} even without its tables and healthy children. ${nextStep}`}
        style={styles.notice}
      />
    );
  }
  if (payload.trimmed.length === 0) return null;
  const trimmedText = joinNames(payload.trimmed.map((part) => TRIMMED_PART_LABELS[part]));
  return (
    <Callout
      tone="primary"
      message={`To fit in ${MAX_SIZE_TEXT}, ${trimmedText} were left out. Every router and weak point is included.`}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
});
