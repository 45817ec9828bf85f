import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/art/hero-card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Contact } from '@/lib/records/contact';

import { ContactAvatar } from './contact-avatar';

/** Keeps the text above the sun of the ridge. */
const RIDGE_CLEARANCE = 36;

export function ContactHero({ contact: { name, company } }: { contact: Contact }) {
  return (
    <HeroCard>
      <View style={styles.content}>
        <ContactAvatar name={name} isLarge />
        <View style={styles.names}>
          <Text role="heading" variant="headline" color="onHero" selectable>
            {name}
          </Text>
          {company !== null && (
            <Text color="onHero" selectable>
              {company}
            </Text>
          )}
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: RIDGE_CLEARANCE,
  },
  names: { flex: 1, gap: 2 },
});
