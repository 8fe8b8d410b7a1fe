import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileMusic from 'lucide-react-native/icons/file-music';
import { StyleSheet } from 'react-native';

import { Cover } from '@/components/Cover';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ExportJob } from '@/domain/exportJob';
import { describeJobResult } from '@/domain/exportText';
import { splitFileName } from '@/domain/fileName';
import { useTrack } from '@/hooks/useTrack';
import { PAGE_PADDING } from '@/theme/tokens';

const THUMBNAIL_SIZE = 46;

export function JobThumbnail({ job }: { job: ExportJob }) {
  const track = useTrack(job.trackId);
  const size = THUMBNAIL_SIZE;
  if (job.status === 'failed') {
    return (
      <IconTile icon={CircleAlert} size={size} color="dangerText" backgroundColor="dangerWash" />
    );
  }
  if (job.status === 'cancelled') {
    return <IconTile icon={Ban} size={size} color="secondaryText" />;
  }
  return track ? <Cover track={track} size={size} /> : <IconTile icon={FileMusic} size={size} />;
}

/** A job that is no longer active. */
export function JobRow({ job, onPress }: { job: ExportJob; onPress(): void }) {
  return (
    <ListRow
      title={splitFileName(job.fileName).baseName}
      subtitle={describeJobResult(job)}
      leading={<JobThumbnail job={job} />}
      trailing={<Icon icon={EllipsisVertical} size={18} color="secondaryText" />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 64, paddingHorizontal: PAGE_PADDING } });
