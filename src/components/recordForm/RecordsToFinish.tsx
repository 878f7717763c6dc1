import { formatDuration, formatRecentTime } from '@swathline/domain';
import { useNowMs } from '../../hooks/useClock';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  listDraftsToFinish,
  RECORD_DRAFT_TOPICS,
  type RecordDraft,
} from '../../repositories/recordDraftRepository';
import { getDraftTimes } from '../../services/recording/draftFormDefaults';
import { FieldThumbnail, SectionCard, SectionRow } from '../ui';

const DATE_REFRESH_INTERVAL_MS = 60_000;

function describeDraft(draft: RecordDraft, nowMs: number): string {
  const { startAt, endAt } = getDraftTimes(draft);
  return [
    formatRecentTime(startAt, nowMs, draft.prefill.subject.timezone),
    draft.track ? `${formatDuration(endAt - startAt)} track` : 'No track',
  ].join(' · ');
}

/** The member's drafts of every date. Renders nothing when there are none. */
export function RecordsToFinish() {
  const navigation = useAppNavigation();
  const nowMs = useNowMs(DATE_REFRESH_INTERVAL_MS);
  const drafts = useLocalQuery({
    queryKey: ['draftsToFinish'],
    topics: RECORD_DRAFT_TOPICS,
    read: ({ database }) => listDraftsToFinish(database),
  }).data;
  return drafts?.length ? (
    <SectionCard title="Records to finish" tone="warning">
      {drafts.map(draft => {
        const { fieldName, fieldBoundary, fieldCentroid } =
          draft.prefill.subject;
        return (
          <SectionRow
            key={draft.id}
            leading={
              <FieldThumbnail
                field={{ boundary: fieldBoundary, centroid: fieldCentroid }}
                tone="warning"
                size={44}
              />
            }
            label={fieldName}
            detail={describeDraft(draft, nowMs)}
            value="Finish"
            valueEmphasis="muted"
            onPress={() =>
              navigation.navigate('RecordForm', { draftId: draft.id })
            }
          />
        );
      })}
    </SectionCard>
  ) : null;
}
