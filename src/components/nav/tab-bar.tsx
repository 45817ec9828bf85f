import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { timings } from '@/constants/motion';
import { fonts, radius, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/context/services';
import { useTheme } from '@/hooks/use-theme';

/** In display order. `name` is the route's file name. */
const TABS = [
  { name: 'index', label: 'Dashboard', icon: 'home' },
  { name: 'service', label: 'Service', icon: 'construct' },
  { name: 'log', label: 'Log', icon: 'book' },
  { name: 'reports', label: 'Reports', icon: 'bar-chart' },
  { name: 'more', label: 'More', icon: 'grid' },
] as const;

/** The iOS home indicator leaves room in its inset. Android's navigation buttons fill theirs. */
const BOTTOM_INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const tabs = TABS.flatMap((tab) =>
    state.routes.filter((route) => route.name === tab.name).map((route) => ({ ...tab, route })),
  );
  const selectedIndex = tabs.findIndex((tab) => tab.route === state.routes[state.index]);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${selectedIndex * 100}%` as const, timings.change) }],
  }));

  function selectTab({ route }: (typeof tabs)[number]) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    haptics.playSelection();
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: Math.max(insets.bottom - BOTTOM_INSET_OVERLAP, 0),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.markerSlot, { width: `${100 / tabs.length}%` }, markerStyle]}>
          <View style={[styles.marker, { backgroundColor: colors.primary }]} />
        </Animated.View>
        {tabs.map((tab, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <ScalePressable
              key={tab.name}
              role="tab"
              label={tab.label}
              aria-selected={isSelected}
              onPress={() => selectTab(tab)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {tab.label}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: sizes.maxContentWidth, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { letterSpacing: -0.2 },
  selectedLabel: { fontFamily: fonts.semibold },
  markerSlot: { position: 'absolute', top: -1, left: 0, alignItems: 'center' },
  marker: { width: 32, height: 3, borderRadius: radius.pill },
});
