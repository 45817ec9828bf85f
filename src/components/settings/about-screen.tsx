import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/art/hero-card';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/services';

export function AboutScreen() {
  const { appVersion } = useServices();
  return (
    <Screen title="About">
      <HeroCard>
        <View style={styles.wordmark}>
          <Text variant="display" color="onHero">
            Coachmile
          </Text>
          <Text color="onHero">RV maintenance and travel logbook</Text>
        </View>
        <Text variant="label" color="onHero">
          Version {appVersion}
        </Text>
      </HeroCard>
      <SectionHeader title="What stays on this phone" />
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          title="Everything you enter"
          subtitle="Your logbook, receipts, wallet and contacts. Deleting the app deletes them, so keep a backup."
        />
        <ListRow
          icon="eye-off"
          title="No account, no tracking"
          subtitle="Coachmile collects nothing and works without a connection."
        />
        <ListRow
          icon="scan"
          title="Photos are read here"
          subtitle="Text is recognized on the phone, and a photo's location is removed."
        />
      </RowGroup>
      <SectionHeader title="What can leave it" />
      <RowGroup>
        <ListRow
          icon="share-outline"
          tone="neutral"
          title="Files you share"
          subtitle="Exports, transfer files and backups go only where you send them."
        />
        <ListRow
          icon="cloud-outline"
          tone="neutral"
          title="Your phone's own backup"
          subtitle="An iPhone's backup includes your logbook. Android's cloud backup doesn't."
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ wordmark: { marginBottom: spacing.lg } });
