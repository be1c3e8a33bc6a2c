import { useRouter } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { ErrorState, StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { IconButton, SkeletonList } from "@/components/ui";
import { useRequestError } from "@/hooks/useRequestError";
import { correctDeviceTime } from "@/store/clockStore";

import { useDisruptions } from "../hooks/useDisruptions";
import { strings } from "../strings";
import { UpdateList } from "./UpdateList";

export function UpdatesView(): ReactNode {
  const router = useRouter();
  const { data, dataUpdatedAt, error: queryError, refetch } = useDisruptions();
  const error = useRequestError(queryError);
  return (
    <Screen
      title={strings.title}
      eyebrow={strings.eyebrow}
      scrollable={!data}
      action={
        <IconButton
          icon={Bell}
          label={strings.preferencesTitle}
          onPress={() => router.push("/update-preferences")}
        />
      }
    >
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
      {data && (
        <UpdateList
          report={{ ...data, fetchedAtMs: correctDeviceTime(dataUpdatedAt) }}
          staleNotice={
            error && <StaleDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />
          }
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}
