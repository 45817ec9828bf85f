import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldFrame } from '@/components/forms/field-frame';
import { PickerBox } from '@/components/forms/picker-box';
import { useField } from '@/components/forms/use-field';
import { Sheet } from '@/components/ui/sheet';
import { useUsedCategories } from '@/hooks/entries/use-entry-queries';

import type { EntryFieldsProps } from '../entry-fields-props';
import { CategoryPicker } from './category-picker';

export function CategoryField({ control, type }: EntryFieldsProps) {
  const { onChange, error, frameRef } = useField({ control, name: 'category' });
  const value = useWatch({ control, name: 'category' });
  const usedCategories = useUsedCategories(type);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCategory(category: string) {
    setIsSheetOpen(false);
    onChange(category);
  }

  return (
    <FieldFrame ref={frameRef} label="Category" error={error}>
      <PickerBox
        label="Category"
        text={value}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={error !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Category" onClose={() => setIsSheetOpen(false)}>
        <CategoryPicker
          type={type}
          usedCategories={usedCategories ?? []}
          selectedCategory={value}
          onSelect={selectCategory}
        />
      </Sheet>
    </FieldFrame>
  );
}
