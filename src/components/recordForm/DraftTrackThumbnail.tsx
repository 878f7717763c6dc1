import { computeCoverage, decodeTrack, formatNumber } from '@swathline/domain';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { RecordDraft } from '../../repositories/recordDraftRepository';
import { getTrackPath } from '../../services/memberPaths';
import type { UseCaseContext } from '../../usecases/UseCaseContext';
import { AppText, Column } from '../ui';
import { CoverageThumbnail } from './CoverageThumbnail';

async function readDraftCoverage(
  { adapters: { fileStorage }, memberId }: UseCaseContext,
  { prefill, track }: RecordDraft,
) {
  const path = track && getTrackPath(memberId, track.id);
  // The file is deleted 30 days after its upload, and a draft can be older.
  if (!path || !(await fileStorage.getByteLength(path))) {
    return null;
  }
  return computeCoverage({
    ...decodeTrack(await fileStorage.readFile(path)),
    boundary: prefill.subject.fieldBoundary,
    swathWidthFt: track.swathWidthFt,
  });
}

export function DraftTrackThumbnail({ draft }: { draft: RecordDraft }) {
  const coverage = useLocalQuery({
    queryKey: ['draftCoverage', draft.id],
    topics: [],
    read: services => readDraftCoverage(services, draft),
  }).data;
  return (
    <Column gap="xs" align="center">
      <CoverageThumbnail
        boundary={draft.prefill.subject.fieldBoundary}
        coverage={coverage}
      />
      {coverage?.coveredAcres ? (
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          ≈ {formatNumber(coverage.coveredAcres)} ac, est.
        </AppText>
      ) : null}
    </Column>
  );
}
