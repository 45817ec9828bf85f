import { CoachPicker } from '@/components/coaches/coach-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { CsvImportFlow } from '@/hooks/csv-import/use-csv-import';
import type { Coach } from '@/lib/records/coach';

const SOURCES = [
  {
    icon: 'grid',
    tone: 'campground',
    title: 'Your own spreadsheet',
    subtitle: 'Save it as “CSV UTF-8”',
  },
  {
    icon: 'fuel-pump',
    tone: 'fuel',
    title: 'Fuelly, Fuelio or Drivvo',
    subtitle: 'Fuel, services and expenses',
  },
  {
    icon: 'construct',
    tone: 'maintenance',
    title: 'LubeLogger',
    subtitle: 'Fuel and service records',
  },
  { icon: 'coach', tone: 'primary', title: 'Coachmile', subtitle: 'A CSV export from Reports' },
] as const;

interface FileStepProps {
  flow: CsvImportFlow;
  coach: Coach;
  onChangeCoach: (coachId: string) => void;
}

export function FileStep({ flow, coach, onChangeCoach }: FileStepProps) {
  return (
    <Screen
      // A new error remounts the screen, which scrolls it up to the banner.
      key={flow.errorMessage}
      title="Import history"
      subtitle="Bring your records in from a CSV file"
      footer={
        <>
          <Note icon="eye" text="You'll see a preview before anything is added." />
          <Button label="Choose a CSV file" onPress={() => void flow.chooseFile()} />
        </>
      }
    >
      {flow.errorMessage !== null && (
        <Banner tone="overdue" title={flow.fileName ?? undefined} message={flow.errorMessage} />
      )}
      <SectionHeader title="Import into" />
      <CoachPicker coach={coach} onSelect={onChangeCoach} />
      <SectionHeader title="Works with" />
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </RowGroup>
    </Screen>
  );
}
