import { Loaded } from '../QueryStates';
import { Screen } from '../Screen';
import { LeaveGuard } from './DiscardQuestion';
import { SaveFooter } from './SaveFooter';

/** A screen for a `useSaveForm` form. `summary` stays in view above the Save button. */
export function FormScreen({ form, saveTitle, summary, children, ...props }) {
  const footer = (
    <SaveFooter form={form} title={saveTitle}>
      {summary}
    </SaveFooter>
  );
  return (
    <Screen footer={footer} scroll narrow {...props}>
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
}

/** A form's defaults come from the server, so `children()` is drawn only once each query has its data. */
export function WhenLoaded({ title, queries, children }) {
  const waiting = queries.find(({ data }) => data === undefined);
  if (!waiting) return children();
  return (
    <Screen title={title} scroll narrow>
      <Loaded query={waiting} />
    </Screen>
  );
}
