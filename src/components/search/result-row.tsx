import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { removeMarkers, type MarkedText } from '@/lib/search/marked-text';

import { HighlightedText } from './highlighted-text';

interface ResultRowProps {
  title: MarkedText;
  excerpt: MarkedText | null;
  /** Joined into one line. */
  details: (MarkedText | null)[];
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  href: Href;
}

/** The layout that every kind of search result shares. */
export function ResultRow({ title, excerpt, details, value, href, ...rowProps }: ResultRowProps) {
  const detail = details.filter(Boolean).join(' · ');
  const openResult = () => {
    Keyboard.dismiss();
    router.push(href);
  };
  return (
    <ListRow
      {...rowProps}
      label={removeMarkers([title, excerpt, detail, value].filter(Boolean).join(', '))}
      title={<HighlightedText text={title} isTitle />}
      subtitle={
        <>
          {excerpt !== null && <HighlightedText text={excerpt} />}
          {detail !== '' && <HighlightedText text={detail} />}
        </>
      }
      value={value}
      hasChevron={value === undefined}
      onPress={openResult}
    />
  );
}
