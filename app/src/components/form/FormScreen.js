import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Loaded } from '../QueryStates';
import { Screen } from '../Screen';
import { LeaveGuard } from './DiscardQuestion';

/** A screen for a `useSaveForm` form. `summary` stays in view above the Save button. */
export function FormScreen({ form, saveTitle, summary, children, ...props }) {
  const footer = (
    <>
      <ErrorBanner error={form.failure} />
      {summary}
      <Button large title={saveTitle} onPress={form.submit} />
    </>
  );
  return (
    <Screen footer={footer} scroll {...props}>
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
    <Screen title={title} scroll>
      <Loaded query={waiting} />
    </Screen>
  );
}
