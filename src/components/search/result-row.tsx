import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { spacing, type Tone } from '@/constants/theme';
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
      footer={
        <View style={styles.lines}>
          {excerpt !== null && <HighlightedText text={excerpt} />}
          {detail !== '' && <HighlightedText text={detail} />}
        </View>
      }
      value={value}
      hasChevron={value === undefined}
      onPress={openResult}
    />
  );
}

// As a footer the lines also span the amount's column. The margin cancels the footer's gap.
const styles = StyleSheet.create({ lines: { marginTop: -spacing.sm } });
