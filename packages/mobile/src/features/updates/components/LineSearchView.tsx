import { type DescribedLine, HOUR_MS, MAX_QUERY_LENGTH } from "@thonder/domain";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { EmptyState, ErrorState } from "@/components/feedback";
import { Screen, useGoBack } from "@/components/layout";
import { Button, ListCard, SkeletonList, TextField } from "@/components/ui";
import { useSearchText } from "@/hooks/useSearchText";

import { useFollowedLineIds } from "../hooks/useFollowedLineIds";
import { followLines } from "../lib/followedLines";
import { strings } from "../strings";
import { LineRow } from "./LineRow";
import { LineSuggestions } from "./LineSuggestions";

function LineGroup({ lines }: { lines: DescribedLine[] }): ReactNode {
  const followedLineIds = useFollowedLineIds();
  return (
    <ListCard>
      {lines.map((line) => (
        <LineRow key={line.lineId} line={line} />
      ))}
      {lines.length > 1 && (
        <Button
          label={strings.followAll(lines.length)}
          variant="ghost"
          size="small"
          disabled={lines.every(({ lineId }) => followedLineIds.includes(lineId))}
          onPress={() => followLines(lines)}
        />
      )}
    </ListCard>
  );
}

function LineSearchResults({ queryText }: { queryText: string }): ReactNode {
  const { data, error, refetch } = useApiQuery(
    "lines",
    { q: queryText },
    { keepPreviousData: true, staleTimeMs: HOUR_MS },
  );
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;
  if (data.lineGroups.length === 0)
    return (
      <EmptyState icon={SearchX} title={strings.noLinesTitle} message={strings.noLinesMessage} />
    );
  return data.lineGroups.map((lines) => <LineGroup key={lines[0].lineId} lines={lines} />);
}

export function LineSearchView(): ReactNode {
  const goBack = useGoBack();
  const [text, setText] = useState("");
  const queryText = useSearchText(text);
  return (
    <Screen
      showBack
      title={strings.findLine}
      action={<Button label={strings.done} variant="secondary" size="small" onPress={goBack} />}
    >
      <TextField
        autoFocus
        label={strings.searchLines}
        icon={Search}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={setText}
      />
      {queryText === "" ? (
        <LineSuggestions
          fallback={
            <EmptyState
              icon={Search}
              title={strings.searchPromptTitle}
              message={strings.noLinesMessage}
            />
          }
        />
      ) : (
        <LineSearchResults queryText={queryText} />
      )}
    </Screen>
  );
}
