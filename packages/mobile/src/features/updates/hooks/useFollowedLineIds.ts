import { useUpdatesStore } from "@/store/updatesStore";

export function useFollowedLineIds(): string[] {
  const lines = useUpdatesStore(({ followedLines }) => followedLines);
  return lines.map(({ lineId }) => lineId);
}
