import {
  formatByteCount,
  formatNumber,
  LIMITS,
  type FieldImportPreview,
} from '@swathline/domain';
import { useEffect, useRef, useState } from 'react';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUseCase } from '../../hooks/useUseCase';
import {
  previewFieldImport,
  type UploadProgress,
} from '../../usecases/previewFieldImport';
import {
  AppText,
  FooterButton,
  NoticeBanner,
  Screen,
  SectionCard,
  SectionRow,
} from '../ui';
import { UploadProgressCard } from './UploadProgressCard';

export function ImportFileStep({
  onPreview,
}: {
  onPreview(preview: FieldImportPreview): void;
}) {
  const isOnline = useSyncStatus(status => status.isOnline);
  const upload = useUseCase(previewFieldImport, { errorDisplay: 'inline' });
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const isUploading = upload.isPending && progress !== null;
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function chooseFile() {
    controllerRef.current = new AbortController();
    setProgress(null);
    const outcome = await upload.run(controllerRef.current.signal, setProgress);
    if (outcome.isSuccess && outcome.result) {
      onPreview(outcome.result);
    }
  }

  return (
    <Screen
      title="Import fields"
      subtitle="From a boundary file"
      footer={
        isUploading ? (
          <FooterButton
            label="Cancel"
            variant="outlined"
            onPress={() => controllerRef.current?.abort()}
          />
        ) : (
          <FooterButton
            label="Choose a file"
            icon="file-upload-outline"
            disabled={!isOnline}
            isLoading={upload.isPending}
            onPress={chooseFile}
          />
        )
      }
    >
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          title="Importing needs signal"
          message="Come back when you are online. You can still draw a field by hand."
        />
      )}
      {upload.errorMessage ? (
        <NoticeBanner
          tone="danger"
          title={`${progress?.fileName ?? 'The file'} was not imported`}
          message={upload.errorMessage}
        />
      ) : null}
      {isUploading && <UploadProgressCard {...progress} />}
      <SectionCard title="Files you can import">
        <SectionRow
          icon="folder-zip-outline"
          label="Zipped shapefile"
          detail="From farm software or the FSA office. Zip the .shp, .dbf and .prj together."
        />
        <SectionRow
          icon="earth"
          label="KML or KMZ"
          detail="From Google Earth and most mapping apps."
        />
        <SectionRow
          icon="vector-polygon"
          label="GeoJSON"
          detail="From GIS and web tools."
        />
      </SectionCard>
      <AppText variant="detail" color="muted" align="center">
        {`Up to ${formatNumber(LIMITS.importFields)} fields and ${formatByteCount(LIMITS.importFileBytes)}. You check the fields on the map before any are added.`}
      </AppText>
    </Screen>
  );
}
