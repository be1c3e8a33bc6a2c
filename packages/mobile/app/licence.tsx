import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LicenceView } from "@/features/about/components/LicenceView";

export default function LicenceRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <LicenceView libraryName={name} />;
}
