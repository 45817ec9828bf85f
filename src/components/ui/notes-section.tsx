import { Card } from './card';
import { SectionHeader } from './section-header';
import { Text } from './text';

/** Renders nothing for blank notes. */
export function NotesSection({ notes }: { notes: string }) {
  if (notes.trim() === '') return null;
  return (
    <>
      <SectionHeader title="Notes" />
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </>
  );
}
