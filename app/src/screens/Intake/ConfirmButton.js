import { ConfirmSheet } from '../../components/Sheet';
import { SheetButton } from '../../components/SheetButton';

/** A button that says what its action breaks, and runs it only after a yes. */
export function ConfirmButton({ title, warning, kind = 'outline', onConfirm }) {
  return (
    <SheetButton
      grow
      kind={kind}
      title={title}
      sheet={(close) => (
        <ConfirmSheet
          danger
          title={title}
          message={warning}
          confirmTitle={title}
          onConfirm={() => onConfirm().then(close)}
          onClose={close}
        />
      )}
    />
  );
}
