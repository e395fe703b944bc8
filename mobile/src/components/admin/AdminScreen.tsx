import type { ReactElement, ReactNode } from "react";

import { ScreenHeader, ScreenLayout } from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

import { QueryContent, type QueryState } from "./QueryContent";

interface AdminScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** The header's button and the footer appear once the data has loaded. */
  headerButton?: ReactNode;
  footer?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function AdminScreen<Data>({
  title,
  query,
  headerButton,
  footer,
  children,
}: AdminScreenProps<Data>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  const isLoaded = query.data !== undefined;
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} trailing={isLoaded ? headerButton : null} />}
      footer={isLoaded ? footer : null}
      {...refreshProps}
    >
      <QueryContent query={query}>{children}</QueryContent>
    </ScreenLayout>
  );
}
