import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { ENTRY_TYPE_APPEARANCE } from '@/constants/appearance';
import { useReportCategories } from '@/hooks/reports/use-report';

interface CategoryFilterSheetProps {
  isOpen: boolean;
  coachId: string;
  /** Empty for every category. */
  selectedKeys: readonly string[];
  onChange: (keys: string[]) => void;
  onClose: () => void;
}

export function CategoryFilterSheet({
  isOpen,
  coachId,
  selectedKeys,
  onChange,
  onClose,
}: CategoryFilterSheetProps) {
  const query = useReportCategories(coachId, isOpen);

  function selectCategory(key: string, isSelected: boolean) {
    onChange(isSelected ? [...selectedKeys, key] : selectedKeys.filter((other) => other !== key));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Categories"
      subtitle="Applies to the costs and the CSV"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <QueryView query={query}>
        {(categories) => (
          <RowGroup>
            <CheckboxRow
              label="All categories"
              icon="apps"
              value={selectedKeys.length === 0}
              onChange={() => onChange([])}
            />
            {categories.map(({ categoryKey, category, type }) => (
              <CheckboxRow
                key={categoryKey}
                label={category}
                icon={ENTRY_TYPE_APPEARANCE[type].icon}
                tone={ENTRY_TYPE_APPEARANCE[type].tone}
                value={selectedKeys.includes(categoryKey)}
                onChange={(isSelected) => selectCategory(categoryKey, isSelected)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
