import { usePathname } from "expo-router";
import { Children, type PropsWithChildren, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

/** Isolates children that draw nothing: one that throws stops alone, until the next navigation. */
export function BackgroundTasks({ children }: PropsWithChildren): ReactNode {
  const pathname = usePathname();
  return Children.map(children, (task) => (
    <ErrorBoundary fallback={null} resetKeys={[pathname]}>
      {task}
    </ErrorBoundary>
  ));
}
