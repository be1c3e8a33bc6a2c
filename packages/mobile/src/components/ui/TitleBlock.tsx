import type { ReactNode } from "react";
import { View } from "react-native";

import { Caption } from "./Caption";
import { Text } from "./Text";

interface TitleBlockProps {
  title: string;
  subtitle?: string;
}

export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactNode {
  return (
    <View>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? <Caption>{subtitle}</Caption> : null}
    </View>
  );
}
