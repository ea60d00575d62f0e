import { useState } from 'react';
import { ErrorBanner } from './Banner';
import { OptionList } from './Picker';
import { Loaded } from './QueryStates';
import { Sheet } from './Sheet';

/** A sheet in which one tap on an option runs `onChoose(value)`. `query`, if given, is where the options come from. */
export function ChoiceSheet({ query = { data: true }, options, onChoose, ...props }) {
  const [{ isBusy, failure }, setState] = useState({});

  async function choose(value) {
    setState({ isBusy: true });
    await onChoose(value).catch((error) => setState({ failure: error }));
  }
  return (
    <Sheet footer={failure && <ErrorBanner error={failure} />} {...props}>
      <Loaded query={query}>{() => <OptionList options={options} onChoose={choose} disabled={isBusy} />}</Loaded>
    </Sheet>
  );
}
