import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/art/illustration';
import { spacing } from '@/constants/theme';

import { Button, type ButtonAction } from './button';
import { Text } from './text';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  illustration = 'road',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.section}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.section}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="tinted" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  section: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
