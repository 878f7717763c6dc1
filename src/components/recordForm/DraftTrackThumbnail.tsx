import { decodeTrack, formatNumber } from '@swathline/domain';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { RecordDraft } from '../../repositories/recordDraftRepository';
import { getTrackPath } from '../../services/memberPaths';
import type { UseCaseContext } from '../../usecases/UseCaseContext';
import { AppText, Column } from '../ui';
import { TrackThumbnail } from './TrackThumbnail';

async function readTrackPoints(
  { adapters: { fileStorage }, memberId }: UseCaseContext,
  { track }: RecordDraft,
) {
  const path = track && getTrackPath(memberId, track.id);
  // There is no file for another device's track, or 30 days after the upload.
  return path && (await fileStorage.getByteLength(path))
    ? decodeTrack(await fileStorage.readFile(path)).points
    : [];
}

export function DraftTrackThumbnail({ draft }: { draft: RecordDraft }) {
  const points = useLocalQuery({
    queryKey: ['draftTrackPoints', draft.id],
    topics: [],
    read: services => readTrackPoints(services, draft),
  }).data;
  return (
    <Column gap="xs" align="center">
      <TrackThumbnail
        boundary={draft.prefill.subject.fieldBoundary}
        points={points}
        swathWidthFt={draft.track?.swathWidthFt ?? null}
      />
      {draft.estimatedAcres ? (
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          ≈ {formatNumber(draft.estimatedAcres)} ac, est.
        </AppText>
      ) : null}
    </Column>
  );
}
