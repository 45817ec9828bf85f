import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

interface MissingFilesCardProps {
  fileNames: string[];
  explanation: string;
}

export function MissingFilesCard({ fileNames, explanation }: MissingFilesCardProps) {
  const { formatCount } = useFormat();
  if (fileNames.length === 0) return null;
  return (
    <Card tone="dueSoon">
      <Text role="heading" variant="bodyStrong">
        {formatCount(fileNames.length, 'attachment is missing', 'attachments are missing')}
      </Text>
      <Text variant="caption">{explanation}</Text>
      <Text variant="label">{fileNames.join('\n')}</Text>
    </Card>
  );
}
