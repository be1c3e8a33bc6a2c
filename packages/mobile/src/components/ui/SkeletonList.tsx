import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Column } from "./Column";
import { ListCard } from "./ListCard";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";
import { strings } from "./strings";

/** The loading state of a `ListCard`. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={strings.loading}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md" style={styles.row}>
            <Skeleton width={40} height={40} />
            <Column fill gap="sm">
              <Skeleton width="65%" />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
