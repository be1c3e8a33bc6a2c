import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Column, IconButton, IconTile, Row, Text, Touchable } from "@/components/ui";
import { createStyleHook, radius, spacing } from "@/theme";

import { openBanner, removeBanner, useBannerStore } from "./pageNotifications";

const MAX_VISIBLE_BANNER_COUNT = 3;

/** Stands in for the phone's notification banners. */
export function NotificationBanners(): ReactNode {
  const styles = useStyles();
  const { banners } = useBannerStore();
  return (
    <View aria-live="polite" style={styles.stack}>
      {banners.slice(0, MAX_VISIBLE_BANNER_COUNT).map((banner) => (
        <Row key={banner.id} testID="notification" gap="none" style={styles.banner}>
          <Touchable onPress={() => openBanner(banner)} style={styles.content}>
            <IconTile icon={Bell} />
            <Column fill>
              <Text variant="bodyStrong">{banner.title}</Text>
              <Text variant="caption" color="textSecondary" numberOfLines={3}>
                {banner.body}
              </Text>
            </Column>
          </Touchable>
          <IconButton
            icon={X}
            label="Dismiss notification"
            variant="plain"
            color="textSecondary"
            onPress={() => removeBanner(banner.id)}
          />
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  stack: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
  banner: {
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: overlayShadow,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
}));
