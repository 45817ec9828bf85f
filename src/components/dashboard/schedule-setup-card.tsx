import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/art/illustration';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

/** On a shorter window the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 800;

/** Replaces the status counts until the coach has a service item. */
export function ScheduleSetupCard() {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Card>
      <View style={styles.introduction}>
        {height >= MIN_ILLUSTRATED_HEIGHT * fontScale && <Illustration name="service" />}
        <Text role="heading" variant="headline" isCentered>
          Never miss a service
        </Text>
        <Text color="textSecondary" isCentered>
          Add what your coach needs and see what&apos;s due next.
        </Text>
      </View>
      <Button
        label="Start from a typical schedule"
        onPress={() => router.push('/service-items/starter')}
      />
      <Button
        label="Add one item"
        variant="tinted"
        onPress={() => router.push('/service-items/new')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: spacing.sm } });
