import { goBack } from '@/components/nav/go-back';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useArchiveFormat } from '@/hooks/archive/use-archive-format';
import type { CreatedArchive } from '@/operations/archive/write-archive';

import { ArchiveSummary } from './archive-summary';
import { MissingFilesCard } from './missing-files-card';

interface ArchiveReadyScreenProps {
  screenTitle: string;
  title: string;
  message: string;
  archive: CreatedArchive;
  onShare: (archive: CreatedArchive) => void;
}

/** The share sheet also closes on cancel, so this screen stays and offers it again. */
export function ArchiveReadyScreen({
  screenTitle,
  title,
  message,
  archive,
  onShare,
}: ArchiveReadyScreenProps) {
  const { formatSize } = useArchiveFormat();
  const footer = (
    <>
      <Button label="Share or save file" icon="share-outline" onPress={() => onShare(archive)} />
      <Button label="Done" variant="tinted" onPress={goBack} />
    </>
  );
  return (
    <Screen title={screenTitle} footer={footer}>
      <ArchiveSummary icon="checkmark-circle" tone="ok" title={title} message={message} />
      <RowGroup>
        <ListRow icon="archive" title={archive.fileName} subtitle={formatSize(archive.sizeBytes)} />
      </RowGroup>
      <MissingFilesCard
        fileNames={archive.missingFileNames}
        explanation="Coachmile couldn't find the following on this phone. Everything else is in the file."
      />
    </Screen>
  );
}
