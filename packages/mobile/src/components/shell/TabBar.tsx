import type { BottomTabBarProps } from "expo-router/js-tabs";
import Clock from "lucide-react-native/icons/clock";
import MapIcon from "lucide-react-native/icons/map";
import Route from "lucide-react-native/icons/route";
import Ticket from "lucide-react-native/icons/ticket";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { createStyleHook, radius, spacing, useLayoutWidths } from "@/theme";

import { strings } from "./strings";

/** `name` is the route's file name in `app/(tabs)`. */
const TABS = [
  { name: "index", icon: Route },
  { name: "departures", icon: Clock },
  { name: "map", icon: MapIcon },
  { name: "updates", icon: TriangleAlert },
  { name: "wallet", icon: Ticket },
] as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { sideWidth } = useLayoutWidths();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: sideWidth }]}
    >
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const label = strings.tabs[name];
        const badge = descriptors[route.key].options.tabBarBadge;
        const selectTab = (): void => {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name, route.params);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge ? strings.tabWithBadge(label, badge) : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.iconCircle, isSelected && styles.selectedIconCircle]}>
              <Icon icon={icon} color={isSelected ? "onPrimary" : "textSecondary"} />
              {badge ? (
                <View style={styles.badge}>
                  <Text variant="tiny" color="card" align="center" allowFontScaling={false}>
                    {badge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="tiny"
              color={isSelected ? "primary" : "textSecondary"}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  // A browser cannot shrink text to fit, so a wide font uses the space beside the shorter labels.
  label: { maxWidth: "120%" },
  iconCircle: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.card },
  selectedIconCircle: { backgroundColor: colors.primary },
  badge: {
    position: "absolute",
    top: -2,
    right: -8,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
