import { explainError } from '@tillnote/core/refusal';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { MessageCard } from './MessageCard';
import { Waiting } from './Progress';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a query's loading and failed states, and its children once there is data. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.error) {
    return (
      <MessageCard
        icon={CircleAlert}
        tone="bad"
        title="This could not be loaded"
        message={explainError(query.error)}
        offer={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <Waiting /> : children(query.data);
}
