import { useLayoutEffect, useRef } from 'react';
import { colors } from '../../constants/theme';

const SHARPNESS = 2;
const FILL_PARENT = { width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' };

export function SignaturePad({ label, onChange }) {
  const canvas = useRef(null);
  const isDrawing = useRef(false);
  const pen = () => canvas.current.getContext('2d');

  useLayoutEffect(() => {
    const { clientWidth, clientHeight } = canvas.current;
    Object.assign(canvas.current, { width: clientWidth * SHARPNESS, height: clientHeight * SHARPNESS });
    Object.assign(pen(), {
      strokeStyle: colors.primary,
      lineWidth: 2.5 * SHARPNESS,
      lineCap: 'round',
      lineJoin: 'round',
    });
  }, []);

  function draw({ nativeEvent: { offsetX, offsetY } }) {
    if (!isDrawing.current) return;
    // The box may have changed size since, as when a phone is turned.
    const { width, height, clientWidth, clientHeight } = canvas.current;
    pen().lineTo((offsetX * width) / clientWidth, (offsetY * height) / clientHeight);
    pen().stroke();
  }

  function start(event) {
    canvas.current.setPointerCapture(event.pointerId);
    isDrawing.current = true;
    pen().beginPath();
    draw(event);
  }

  function finish() {
    isDrawing.current = false;
    const isBlank = !pen().getImageData(0, 0, canvas.current.width, canvas.current.height).data.some(Boolean);
    if (!isBlank) onChange(canvas.current.toDataURL('image/png'));
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      style={FILL_PARENT}
      onPointerDown={start}
      onPointerMove={draw}
      onLostPointerCapture={finish}
    />
  );
}
