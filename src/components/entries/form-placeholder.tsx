import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';

interface FormPlaceholderProps {
  title: string;
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or error state before a form's first load. A failed reload never replaces a form. */
export function FormPlaceholder({ title, query: { isError, refetch } }: FormPlaceholderProps) {
  return (
    <Screen title={title} leading="close">
      <QueryView query={{ data: undefined, isError, refetch }}>{() => null}</QueryView>
    </Screen>
  );
}
