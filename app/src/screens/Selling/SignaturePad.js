import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors, layout } from '../../constants/theme';

const WITHOUT_ITS_BUTTONS = `
  .m-signature-pad--footer { display: none }
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }`;

/** Fills its parent. After each stroke `onChange` gets the whole signature as a PNG data URI. */
export function SignaturePad({ label, onChange }) {
  const pad = useRef(null);
  return (
    <SignatureCanvas
      ref={pad}
      style={layout.fill}
      penColor={colors.primary}
      webStyle={WITHOUT_ITS_BUTTONS}
      webviewProps={{ accessibilityLabel: label }}
      onEnd={() => pad.current.readSignature()}
      onOK={onChange}
    />
  );
}
