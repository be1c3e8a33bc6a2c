import { MAX_QUERY_LENGTH } from "@thonder/domain";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";

import { TextField } from "@/components/ui";

import { strings } from "./strings";
import type { PlaceScope } from "./usePlaceSearch";

interface PlaceSearchFieldProps {
  scope: PlaceScope;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function PlaceSearchField({ scope, ...fieldProps }: PlaceSearchFieldProps): ReactNode {
  return (
    <TextField
      {...fieldProps}
      label={strings.searchLabel[scope]}
      icon={Search}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint={fieldProps.onSubmitEditing ? "go" : "search"}
    />
  );
}
